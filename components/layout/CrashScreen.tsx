import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

export function CrashScreen({ onRestart }: { readonly onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="error-outline"
          tone="error"
          title={t('ui.crash.title')}
          message={t('ui.crash.message')}
        >
          <Button icon="refresh" label={t('ui.crash.restart')} onPress={onRestart} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
