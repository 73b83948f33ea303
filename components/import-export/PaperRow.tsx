import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useOverlay } from '@/hooks/useOverlay';
import {
  PAGE_ORIENTATIONS,
  PAGE_SCALINGS,
  PAPER_SIZES,
  type PageSetup,
  type PaperSize,
} from '@/types/export.types';
import { joinDetails } from '@/utils/joinDetails';

interface PaperProps {
  readonly value: PageSetup;
  readonly onChange: (pageSetup: PageSetup) => void;
}

function getPaperName(paperSize: PaperSize, t: TFunction): string {
  return paperSize === 'letter' ? t('exporting.letter') : paperSize.toUpperCase();
}

export function PaperRow({ value, onChange }: PaperProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  return (
    <RowGroup>
      <ListRow
        title={t('exporting.paper')}
        value={joinDetails([
          getPaperName(value.paperSize, t),
          t(`exporting.orientations.${value.orientation}`),
          value.scaling === 'tile' && t('exporting.scalings.tile'),
        ])}
        onPress={() => showSheet(<PaperSheet value={value} onChange={onChange} />)}
      />
    </RowGroup>
  );
}

/** Reports each choice at once, so that the preview behind the sheet follows it. */
function PaperSheet({ value, onChange }: PaperProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [pageSetup, setPageSetup] = useState(value);

  function updatePageSetup(patch: Partial<PageSetup>): void {
    setPageSetup({ ...pageSetup, ...patch });
    onChange({ ...pageSetup, ...patch });
  }

  return (
    <Sheet
      title={t('exporting.paper')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <SegmentedControl
        label={t('exporting.paper')}
        options={PAPER_SIZES.map((size) => ({ value: size, label: getPaperName(size, t) }))}
        value={pageSetup.paperSize}
        onChange={(paperSize) => updatePageSetup({ paperSize })}
      />
      <Section label={t('exporting.orientation')}>
        <SegmentedControl
          label={t('exporting.orientation')}
          options={PAGE_ORIENTATIONS.map((orientation) => ({
            value: orientation,
            label: t(`exporting.orientations.${orientation}`),
          }))}
          value={pageSetup.orientation}
          onChange={(orientation) => updatePageSetup({ orientation })}
        />
      </Section>
      <Section
        label={t('exporting.timeline')}
        footnote={t(`exporting.scalingHints.${pageSetup.scaling}`)}
      >
        <SegmentedControl
          label={t('exporting.timeline')}
          options={PAGE_SCALINGS.map((scaling) => ({
            value: scaling,
            label: t(`exporting.scalings.${scaling}`),
          }))}
          value={pageSetup.scaling}
          onChange={(scaling) => updatePageSetup({ scaling })}
        />
      </Section>
    </Sheet>
  );
}
