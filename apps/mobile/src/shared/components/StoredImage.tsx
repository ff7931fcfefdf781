import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useFileUri } from '../platform/files';

/** A picture from the app's own files. They are on disk already, so the image cache keeps no second copy. */
export function StoredImage({
  path,
  label = '',
  ...rest
}: ImageProps & { path: string; label?: string }): ReactNode {
  const uri = useFileUri(path);
  return (
    <Image
      {...rest}
      source={uri}
      cachePolicy="memory"
      loading="eager"

      accessibilityLabel={label}
    />
  );
}
