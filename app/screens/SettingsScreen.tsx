import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { TabScreen } from '@/components/layout/TabScreen';
import { DataSection } from '@/components/settings/DataSection';
import { DateFormatRow } from '@/components/settings/DateFormatRow';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { APP_VERSION } from '@/constants/appInfo';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSettings } from '@/hooks/useSettings';
import { THEME_PREFERENCES } from '@/types/settings.types';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { settings, updateSettings } = useSettings();
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollBody>
        <Section label={t('settings.appearance')}>
          <SegmentedControl
            label={t('settings.appearance')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Section>
        <Section label={t('settings.languageAndDates')} footnote={t('settings.dateFormatFootnote')}>
          <RowGroup>
            <LanguageRow />
            <DateFormatRow
              icon="calendar-today"
              value={settings.defaultDateFormat}
              onChange={(defaultDateFormat) => updateSettings({ defaultDateFormat })}
            />
          </RowGroup>
        </Section>
        <DataSection />
        <Section label={t('settings.help')}>
          <RowGroup>
            <ListRow
              icon="keyboard"
              title={t('settings.helpTitle')}
              onPress={() => navigation.navigate('Help')}
            />
            <ListRow
              icon="info-outline"
              title={t('settings.about.title')}
              value={APP_VERSION}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}
