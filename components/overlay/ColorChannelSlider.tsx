import type { HslColor } from 'colord';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { Slider } from '@/components/ui/Slider';
import { formatHexColor } from '@/utils/hexColor';

const CHANNEL_MAXIMUMS = { h: 360, s: 100, l: 100 } as const;
/** The hue track stays vivid, so that it is readable while the color is gray, black or white. */
const HUE_TRACK_COLOR: HslColor = { h: 0, s: 85, l: 55 };
const STOP_OFFSETS = [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6, 1];
const TRACK_HEIGHT = 12;

interface ColorChannelSliderProps {
  readonly label: string;
  readonly channel: keyof typeof CHANNEL_MAXIMUMS;
  readonly color: HslColor;
  readonly onChange: (color: HslColor) => void;
}

export function ColorChannelSlider({
  label,
  channel,
  color,
  onChange,
}: ColorChannelSliderProps): ReactNode {
  const max = CHANNEL_MAXIMUMS[channel];
  const trackColor = channel === 'h' ? HUE_TRACK_COLOR : color;
  const gradientId = `color-channel-${channel}`;
  const track = (
    <Svg width="100%" height={TRACK_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId}>
          {STOP_OFFSETS.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={formatHexColor({ ...trackColor, [channel]: offset * max })}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <Slider
        label={label}
        value={color[channel]}
        min={0}
        max={max}
        track={track}
        onChange={(value) => onChange({ ...color, [channel]: value })}
      />
    </View>
  );
}
