import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { ImageViewProps } from '../images';

export function ImageView({
  uri,
  authorization,
  fit,
  onError,
}: ImageViewProps) {
  return (
    <Image
      source={{
        uri,
        headers: authorization ? { Authorization: authorization } : undefined,
      }}
      contentFit={fit}
      cachePolicy="memory-disk"
      // A contained image can be zoomed, which needs its full resolution.
      allowDownscaling={fit === 'cover'}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
