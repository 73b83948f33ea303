import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { TabScreen } from '@/components/layout/TabScreen';
import { ProjectPicker } from '@/components/resources/ProjectPicker';
import { useSelectedProject } from '@/components/resources/useSelectedProject';
import { WorkloadList } from '@/components/resources/WorkloadList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const SKELETON_CARD_COUNT = 3;

export function ResourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { openProject } = useProjectActions();
  const { status, entries, selectedEntry } = useSelectedProject();
  const picker = selectedEntry && (
    <ProjectPicker entries={entries} selectedEntry={selectedEntry} onSelect={openProject} />
  );

  // An unfocused tab stays mounted, and must not recompute the workloads after every edit.
  if (status === 'open' && isFocused) return <OpenProjectResources picker={picker} />;

  return (
    <TabScreen title={t('common.tabs.resources')}>
      <ScrollBody>
        {picker}
        {status === 'loading' && isFocused && (
          <Skeleton style={styles.skeleton}>
            {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
              <SkeletonBlock key={index} style={styles.skeletonCard} />
            ))}
          </Skeleton>
        )}
        {status === 'noProject' && (
          <Card>
            <EmptyState
              icon="group"
              title={t('resources.noProjectTitle')}
              message={t('resources.noProjectMessage')}
            >
              <Button
                icon="add"
                label={t('library.newProject')}
                onPress={() => navigation.navigate('NewProject')}
              />
            </EmptyState>
          </Card>
        )}
      </ScrollBody>
    </TabScreen>
  );
}

function OpenProjectResources({ picker }: { readonly picker: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const count = useOpenProject().project.resources.length;
  return (
    <TabScreen title={t('common.tabs.resources')} subtitle={t('common.personCount', { count })}>
      <WorkloadList
        header={picker}
        onOpenTask={(focusTaskId) => navigation.navigate('Editor', { focusTaskId })}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg },
  skeletonCard: { height: 84, borderRadius: RADIUS.card },
});
