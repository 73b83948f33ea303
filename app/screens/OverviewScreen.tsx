import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { OverviewList } from '@/components/overview/OverviewList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenProject } from '@/hooks/useOpenProject';
import type { ScreenProps } from '@/types/navigation.types';

export function OverviewScreen({ navigation }: ScreenProps<'Overview'>): ReactNode {
  const { t } = useTranslation();
  const { project, schedule } = useOpenProject();
  const isEmpty = project.tasks.length === 0;
  return (
    <FormScreen title={t('overview.title')} subtitle={project.title} isScrollable={isEmpty}>
      {isEmpty ? (
        <Card>
          <EmptyState
            icon="insights"
            title={t('editor.empty.title')}
            message={t('overview.emptyMessage')}
          >
            <Button label={t('overview.backToChart')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </Card>
      ) : (
        <OverviewList
          schedule={schedule}
          onSelectTask={(focusTaskId) => navigation.popTo('Editor', { focusTaskId })}
        />
      )}
    </FormScreen>
  );
}
