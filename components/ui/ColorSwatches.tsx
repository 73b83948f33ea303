import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ColorSheet } from '@/components/overlay/ColorSheet';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useOverlay } from '@/hooks/useOverlay';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { HexColor } from '@/types/project.types';

import { Icon } from './Icon';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';

/** In a narrower window, eight touch targets fit only by extending into the page gutters. */
const MIN_REGULAR_WINDOW_WIDTH = 376;

interface ColorSwatchesProps {
  readonly label: string;
  readonly colors: readonly HexColor[];
  /** Null selects no swatch, as for a selection with mixed colors. */
  readonly value: HexColor | null;
  readonly onChange: (color: HexColor) => void;
}

export function ColorSwatches({ label, colors, value, onChange }: ColorSwatchesProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const styles = useThemedStyles(createStyles);
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const ringStyle = [styles.ring, isNarrow && styles.smallRing];
  const selectedIndex = colors.findIndex((color) => color.toUpperCase() === value?.toUpperCase());
  const isCustom = value !== null && selectedIndex === -1;
  return (
    <View style={styles.container}>
      <SectionLabel>{label}</SectionLabel>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.row, isNarrow && styles.extendedRow]}
      >
        {colors.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            label={t('ui.color.swatch', { label, number: index + 1 })}
            aria-checked={index === selectedIndex}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[ringStyle, index === selectedIndex && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        ))}
        <Touchable
          label={t('ui.color.custom')}
          aria-selected={isCustom}
          onPress={() =>
            showSheet(<ColorSheet title={label} value={value ?? colors[0]} onSelect={onChange} />)
          }
          style={styles.target}
        >
          <View style={[ringStyle, isCustom && styles.selectedRing]}>
            <View
              style={[styles.swatch, isCustom && [styles.customSwatch, { borderColor: value }]]}
            >
              <Icon name="colorize" size={isCustom ? 14 : 18} color="foregroundSubtle" />
            </View>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  container: { gap: 2 },
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  extendedRow: { marginHorizontal: -SPACING.md },
  target: {
    flex: 1,
    maxWidth: 52,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderRadius: RADIUS.full, borderWidth: 2, borderColor: 'transparent' },
  smallRing: { transform: [{ scale: 0.85 }] },
  selectedRing: { borderColor: colors.actionForeground },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    backgroundColor: colors.surface,
  },
  customSwatch: { borderWidth: 7 },
}));
