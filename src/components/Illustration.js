import { Image } from 'expo-image';

/** A bundled picture, square unless `style` says otherwise. Without `description` it is decorative. */
export function Illustration({ source, size, description, style, contentFit = 'contain' }) {
  return (
    <Image
      source={source}
      contentFit={contentFit}
      accessible={Boolean(description)}
      accessibilityLabel={description ?? ''}
      style={[{ width: size, height: size }, style]}
    />
  );
}
