import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowClass } from '@/hooks/useWindowClass';
import { TEMPLATE_IDS } from '@/types/project.types';

import { ChartIllustration } from './ChartIllustration';
import { TEMPLATE_ICONS } from './templateIcons';

interface EmptyLibraryProps {
  readonly onCreate: () => void;
  readonly onImport: () => void;
}

export function EmptyLibrary({ onCreate, onImport }: EmptyLibraryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isShort } = useWindowClass();
  return (
    <ScrollBody>
      <Card>
        <EmptyState
          illustration={!isShort && <ChartIllustration />}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
          style={styles.emptyState}
        >
          <Button icon="add" label={t('library.newProject')} onPress={onCreate} />
          <Button variant="text" label={t('library.importTaskList')} onPress={onImport} />
        </EmptyState>
      </Card>
      <Section label={t('library.templates')}>
        <RowGroup>
          {TEMPLATE_IDS.map((templateId) => (
            <ListRow
              key={templateId}
              icon={TEMPLATE_ICONS[templateId]}
              title={t(`templates.titles.${templateId}`)}
              onPress={() => navigation.navigate('NewProject', { templateId })}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingBottom: SPACING.sm } });
