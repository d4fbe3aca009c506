import { Image } from 'react-native';
import type { ImageViewProps } from '../../src/platform/types';

export function FakeImageView({
  uri,
  contentFit,
  accessibilityLabel,
  ...props
}: ImageViewProps) {
  return (
    <Image
      {...props}
      source={{ uri }}
      resizeMode={contentFit}
      alt={accessibilityLabel}
    />
  );
}
