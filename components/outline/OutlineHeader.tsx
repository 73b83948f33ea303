import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TableLayer } from '@/components/timeline/ScrollLayers';
import { SIZES, SPACING } from '@/constants/theme';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import { sumWidths } from '@/core/viewport/outlineLayout';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { OutlineColumn, OutlineLayout } from '@/types/canvas.types';

import { OutlineCell } from './OutlineCell';

interface OutlineHeaderProps {
  readonly viewport: Viewport;
  readonly layout: OutlineLayout;
}

function ColumnTitles({ columns }: { readonly columns: readonly OutlineColumn[] }): ReactNode {
  const { t } = useTranslation();
  return columns.map(({ field, width }) => (
    <OutlineCell
      key={field}
      field={field}
      width={width}
      text={t(`fields.titles.${field}`)}
      isTitle
    />
  ));
}

export function OutlineHeader({ viewport, layout }: OutlineHeaderProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { leadingColumns, nameWidth, scrollingColumns, tableWidth } = layout;
  // `ColumnsButton` covers the end of the name column.
  const titleWidth = Math.max(nameWidth - SIZES.touchTarget, 0);
  return (
    <View aria-hidden style={styles.header}>
      <ColumnTitles columns={leadingColumns} />
      <View style={[styles.name, { width: nameWidth }]}>
        <ColumnTitles columns={[{ field: 'name', width: titleWidth }]} />
      </View>
      {tableWidth > 0 && (
        <View style={[styles.table, { width: tableWidth }]}>
          <TableLayer viewport={viewport}>
            <View style={[styles.titles, { width: sumWidths(scrollingColumns) }]}>
              <ColumnTitles columns={scrollingColumns} />
            </View>
          </TableLayer>
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.borderDefault,
  },
  name: { paddingLeft: SPACING.xs },
  table: { alignSelf: 'stretch', overflow: 'hidden' },
  titles: { height: HEADER_HEIGHT - 1, flexDirection: 'row', alignItems: 'center' },
}));
