import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ChartBackdrop } from './ChartBackdrop';

interface ProjectThumbnailProps {
  /** Base64 PNG, or an empty string for none. */
  readonly thumbnail: string;
  readonly children?: ReactNode;
}

export function ProjectThumbnail({ thumbnail, children }: ProjectThumbnailProps): ReactNode {
  return (
    <ChartBackdrop>
      {thumbnail !== '' && (
        <Image
          source={{ uri: `data:image/png;base64,${thumbnail}` }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </ChartBackdrop>
  );
}
