import { Image } from 'expo-image';
import type { ImageViewProps } from '../types';

const FADE_DURATION_MS = 150;

export function ImageView({ uri, ...props }: ImageViewProps) {
  return (
    <Image
      {...props}
      source={{ uri }}
      accessible={props.accessibilityLabel !== undefined}
      cachePolicy="memory-disk"
      // Clears the previous photo when a list reuses the row.
      recyclingKey={uri}
      transition={FADE_DURATION_MS}
    />
  );
}
