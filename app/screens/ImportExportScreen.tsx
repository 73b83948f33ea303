import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportButtons } from '@/components/import-export/ExportButtons';
import { ExportOptions } from '@/components/import-export/ExportOptions';
import { ExportPreview } from '@/components/import-export/ExportPreview';
import { SidePaneLayout } from '@/components/import-export/SidePaneLayout';
import { useExportActions } from '@/components/import-export/useExportActions';
import { useExportState } from '@/components/import-export/useExportState';
import { ImportSourceList } from '@/components/import/ImportSourceList';
import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useServices } from '@/hooks/useServices';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { ScreenProps } from '@/types/navigation.types';

const TABS = ['export', 'import'] as const;

export function ImportExportScreen({ route: { params } }: ScreenProps<'ImportExport'>): ReactNode {
  const { t } = useTranslation();
  const { project } = useOpenProject();
  const { imageEncoder } = useServices();
  const { isWide } = useWindowClass();
  const [tab, setTab] = useState(params.tab);
  const state = useExportState(params.visibleRange);
  const actions = useExportActions(state.source, state.pageSetup);
  const isEmpty = project.tasks.length === 0;
  const showsExport = tab === 'export' && !isEmpty;

  const printChartIfRequested = useEffectEvent(() => {
    if (params.shouldPrint && state.problem !== 'noRows') actions.printChart();
  });
  useEffect(() => printChartIfRequested(), []);

  return (
    <SidePaneLayout
      sidePane={
        showsExport && isWide ? <ExportPreview state={state} style={styles.widePreview} /> : null
      }
    >
      <FormScreen
        title={t('exporting.title')}
        subtitle={project.title}
        footer={showsExport && <ExportButtons state={state} actions={actions} />}
      >
        <SegmentedControl
          label={t('exporting.title')}
          options={TABS.map((value) => ({ value, label: t(`common.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {showsExport && !isWide && <ExportPreview state={state} />}
        {showsExport && (
          <ExportOptions state={state} hasVisibleRange={params.visibleRange !== null} />
        )}
        {tab === 'export' && isEmpty && (
          <EmptyState
            icon="ios-share"
            title={t('exporting.emptyTitle')}
            message={t('exporting.emptyMessage')}
            style={styles.emptyState}
          >
            <Button
              variant="secondary"
              icon="file-download"
              label={t('common.import')}
              onPress={() => setTab('import')}
            />
          </EmptyState>
        )}
        {tab === 'import' && <ImportSourceList />}
      </FormScreen>
      <imageEncoder.Host />
    </SidePaneLayout>
  );
}

const styles = StyleSheet.create({
  widePreview: { flex: 1, minHeight: 0 },
  emptyState: { marginTop: SPACING.xxl },
});
