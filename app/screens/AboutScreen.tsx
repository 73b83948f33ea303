import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import appIcon from '@/assets/splash-icon.png';
import { FormScreen } from '@/components/layout/FormScreen';
import { Section } from '@/components/layout/Section';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { APP_NAME, APP_VERSION } from '@/constants/appInfo';

const CREDITS = [
  { names: 'Inter, Source Serif 4, JetBrains Mono', license: 'SIL Open Font License 1.1' },
  { names: 'Material Icons', license: 'Apache License 2.0' },
  { names: 'React Native, Expo', license: 'MIT License' },
];

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen title={t('settings.about.title')} exitIcon="back">
      <EmptyState
        illustration={<Image aria-hidden source={appIcon} style={styles.icon} />}
        title={APP_NAME}
        message={t('settings.about.version', { version: APP_VERSION })}
      />
      <Section label={t('settings.data')}>
        <RowGroup>
          <ListRow
            icon="lock-outline"
            title={t('settings.about.privacyTitle')}
            subtitle={t('settings.about.privacyMessage')}
          />
          <ListRow
            icon="cloud-off"
            title={t('settings.about.offlineTitle')}
            subtitle={t('settings.about.offlineMessage')}
          />
        </RowGroup>
      </Section>
      <Section label={t('settings.about.credits')}>
        <RowGroup>
          {CREDITS.map(({ names, license }) => (
            <ListRow key={names} title={names} subtitle={license} />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ icon: { width: 96, height: 96 } });
