import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { LIGHT_COLORS, OPACITY, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { cropImageLayout, getPixelSize } from '@/core/export/imageLayout';
import { renderHtml } from '@/core/export/pageMarkup';
import { getPaperDimensions } from '@/core/export/pdfLayout';
import { runJob } from '@/core/job';
import { useServices } from '@/hooks/useServices';
import type { Size } from '@/types/chart.types';
import type { ExportLayout } from '@/types/export.types';

/** More rows would be too small to distinguish, and slow to draw. */
const MAX_IMAGE_ROW_COUNT = 60;

interface PagePreviewProps {
  readonly layout: ExportLayout;
  /** True while the layout for newer options is being computed. */
  readonly isStale: boolean;
}

function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: Math.floor(content.width * scale), height: Math.floor(content.height * scale) };
}

export function PagePreview({ layout, isStale }: PagePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { HtmlPreview } = useServices();
  const [containerSize, setContainerSize] = useState<Size>({ width: 0, height: 0 });
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const { pageSetup } = layout;
  const pageCount = layout.pages.length;
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const previewLayout = pageSetup ? layout : cropImageLayout(layout, MAX_IMAGE_ROW_COUNT);
  const pageSize = pageSetup ? getPaperDimensions(pageSetup) : previewLayout.pageSize;
  const html = runJob(renderHtml(previewLayout, [pageIndex]));

  return (
    <>
      <View
        style={styles.container}
        onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
      >
        <View style={[styles.page, fitSize(pageSize, containerSize), isStale && styles.stale]}>
          <HtmlPreview html={html} accessibilityLabel={t('exporting.preview')} />
        </View>
      </View>
      <View style={styles.pager}>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-left"
            label={t('exporting.previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedPageIndex(pageIndex - 1)}
          />
        )}
        <Text
          variant="caption"
          color="foregroundSubtle"
          isTabular
          isCentered
          aria-live="polite"
          style={styles.caption}
        >
          {pageSetup
            ? t('exporting.pageNumber', { pageNumber: pageIndex + 1, pageCount })
            : t('exporting.pixelSize', { ...getPixelSize(layout.pageSize) })}
        </Text>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-right"
            label={t('exporting.nextPage')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => setRequestedPageIndex(pageIndex + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.lg,
    marginHorizontal: SPACING.lg,
  },
  // The page is out of the flow, so its size cannot feed back into that of its container.
  page: { position: 'absolute', backgroundColor: LIGHT_COLORS.surface, boxShadow: SHADOWS.control },
  stale: { opacity: OPACITY.disabled },
  pager: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
});
