import { colord, type HslColor } from 'colord';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormActions } from '@/components/layout/FormActions';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { HexColor } from '@/types/project.types';
import { formatHexColor, parseHexColorInput } from '@/utils/hexColor';

import { ColorChannelSlider } from './ColorChannelSlider';
import { Sheet } from './Sheet';

interface ColorSheetProps {
  readonly title: string;
  readonly value: HexColor;
  readonly onSelect: (color: HexColor) => void;
}

export function ColorSheet({ title, value, onSelect }: ColorSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const closeSheet = useCloseSheet();
  // Both forms are state: a gray hex code has no hue, and rounded HSL cannot express every code.
  const [hexText, setHexText] = useState(value);
  const [hslColor, setHslColor] = useState<HslColor>(() => colord(value).toHsl());
  const color = parseHexColorInput(hexText);

  function changeHexText(text: string): void {
    const typedColor = parseHexColorInput(text);
    setHexText(text);
    if (typedColor) setHslColor(colord(typedColor).toHsl());
  }

  function changeHslColor(nextColor: HslColor): void {
    setHslColor(nextColor);
    setHexText(formatHexColor(nextColor));
  }

  function submitColor(): void {
    closeSheet();
    if (color) onSelect(color);
  }

  return (
    <Sheet
      title={title}
      footer={
        <FormActions
          submitLabel={t('common.done')}
          isSubmitDisabled={color === null}
          onCancel={closeSheet}
          onSubmit={submitColor}
        />
      }
    >
      <View style={styles.row}>
        <View style={[styles.preview, { backgroundColor: color ?? formatHexColor(hslColor) }]} />
        <TextField
          label={t('ui.color.hexCode')}
          isLabelHidden
          value={hexText}
          error={color === null ? t('ui.color.invalidHexCode') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={changeHexText}
          style={styles.field}
        />
      </View>
      <Card isPadded style={styles.sliders}>
        <ColorChannelSlider
          label={t('ui.color.hue')}
          channel="h"
          color={hslColor}
          onChange={changeHslColor}
        />
        <ColorChannelSlider
          label={t('ui.color.saturation')}
          channel="s"
          color={hslColor}
          onChange={changeHslColor}
        />
        <ColorChannelSlider
          label={t('ui.color.lightness')}
          channel="l"
          color={hslColor}
          onChange={changeHslColor}
        />
      </Card>
    </Sheet>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 10 },
  preview: {
    width: 96,
    height: SIZES.fieldHeight,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
  },
  field: { flex: 1 },
  sliders: { gap: SPACING.xs, paddingBottom: SPACING.sm },
}));
