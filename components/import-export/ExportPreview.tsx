import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RADIUS } from '@/constants/theme';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useTheme } from '@/hooks/useTheme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { getFormatName, isChartFormat, LIST_FORMAT_ICONS } from './exportFormats';
import { PagePreview } from './PagePreview';
import type { ExportState } from './useExportState';

interface ExportPreviewProps {
  readonly state: ExportState;
  readonly style?: StyleProp<ViewStyle>;
}

export function ExportPreview({ state, style }: ExportPreviewProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.panel, style]}>
      <PreviewContent state={state} />
    </View>
  );
}

function PreviewContent({ state }: ExportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { updateViewState } = useProjectActions();
  const { format, layout, isLayoutPending, problem } = state;

  if (!isChartFormat(format)) {
    return (
      <EmptyState
        icon={LIST_FORMAT_ICONS[format]}
        title={getFormatName(format, t)}
        message={t(`exporting.descriptions.${format}`)}
      />
    );
  }
  if (problem === 'noRows') {
    return (
      <EmptyState icon="filter-list" title={t('editor.filter.noResults')}>
        <Button
          variant="text"
          label={t('editor.filter.clear')}
          onPress={() => updateViewState({ filter: EMPTY_FILTER })}
        />
      </EmptyState>
    );
  }
  if (layout === null) {
    return <ActivityIndicator aria-label={t('exporting.preparing')} color={colors.progressFill} />;
  }
  return <PagePreview layout={layout} isStale={isLayoutPending} />;
}

const createStyles = defineStyles(({ colors }) => ({
  panel: {
    minHeight: 290,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
