import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMANDS } from '@/components/editor/commands/registry';
import { FormScreen } from '@/components/layout/FormScreen';
import { Section } from '@/components/layout/Section';
import { ShortcutKeys } from '@/components/settings/ShortcutKeys';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

const GESTURES = [
  { name: 'move', icon: 'swipe' },
  { name: 'resize', icon: 'settings-ethernet' },
  { name: 'link', icon: 'link' },
  { name: 'edit', icon: 'edit' },
  { name: 'select', icon: 'touch-app' },
  { name: 'reorder', icon: 'swap-vert' },
  { name: 'zoom', icon: 'pinch' },
  { name: 'columns', icon: 'view-column' },
] as const;

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen title={t('settings.helpTitle')} exitIcon="back">
      <Section label={t('settings.gesturesLabel')}>
        <RowGroup>
          {GESTURES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.gestures.${name}.title`)}
              subtitle={t(`settings.gestures.${name}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section label={t('settings.shortcutsLabel')}>
        <RowGroup>
          {Object.entries(COMMANDS).map(
            ([commandId, { icon, getLabel, shortcut }]) =>
              shortcut && (
                <ListRow
                  key={commandId}
                  icon={icon}
                  iconTone="plain"
                  title={getLabel(t)}
                  trailing={<ShortcutKeys shortcut={shortcut} />}
                />
              ),
          )}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
