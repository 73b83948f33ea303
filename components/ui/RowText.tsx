import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

const MAX_TITLE_LINE_COUNT = 3;

interface RowTextProps {
  readonly title: string;
  readonly subtitle?: string;
}

/** The title and subtitle of a row. Takes the width that the row's other parts leave. */
export function RowText({ title, subtitle }: RowTextProps): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="rowTitle" numberOfLines={MAX_TITLE_LINE_COUNT}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="foregroundSubtle">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, paddingVertical: 5 } });
