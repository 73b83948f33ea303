import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScreen } from '@/components/layout/FormScreen';
import { WorkloadList } from '@/components/resources/WorkloadList';
import { useOpenProject } from '@/hooks/useOpenProject';
import type { ScreenProps } from '@/types/navigation.types';
import { joinDetails } from '@/utils/joinDetails';

export function ProjectResourcesScreen({ navigation }: ScreenProps<'ProjectResources'>): ReactNode {
  const { t } = useTranslation();
  const { title, resources } = useOpenProject().project;
  const insets = useSafeAreaInsets();
  return (
    <FormScreen
      title={t('common.tabs.resources')}
      subtitle={joinDetails([title, t('common.personCount', { count: resources.length })])}
      isScrollable={false}
    >
      <WorkloadList
        bottomInset={insets.bottom}
        onOpenTask={(focusTaskId) => navigation.popTo('Editor', { focusTaskId })}
      />
    </FormScreen>
  );
}
