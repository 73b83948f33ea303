import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, SIZES, SPACING } from '@/constants/theme';
import { useWindowClass } from '@/hooks/useWindowClass';

import { BottomBar } from './BottomBar';
import { ContentColumn } from './ContentColumn';

const TAB_ICONS: Record<string, IconName> = {
  Library: 'grid-view',
  Resources: 'people',
  Settings: 'settings',
};

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { isShort, isSingleRow } = useWindowClass();

  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <BottomBar>
      <ContentColumn role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const label = descriptors[route.key].options.title ?? route.name;
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'foregroundSubtle';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={[styles.tab, isSingleRow && styles.inlineTab, isShort && styles.shortTab]}
            >
              <Icon name={TAB_ICONS[route.name]} size={24} color={color} />
              <Text
                variant={isSingleRow ? 'outline' : 'toolLabel'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ContentColumn>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: {
    flex: 1,
    minHeight: SIZES.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  inlineTab: { flexDirection: 'row', gap: SPACING.sm },
  shortTab: { minHeight: SIZES.touchTarget },
  selectedLabel: { fontFamily: FONTS.bold },
});
