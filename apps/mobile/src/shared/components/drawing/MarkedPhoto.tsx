import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Photo } from '../../services/findingRows';
import { colors, radius } from '../../theme';
import { StoredImage } from '../StoredImage';
import { markInk, Shapes } from './Shapes';

/** A photo with its arrows and circles. A thumbnail loads the small file and fills its box. */
export function MarkedPhoto({
  photo,
  thumbnail,
  style,
  children,
}: ViewProps & { photo: Photo; thumbnail?: boolean }): ReactNode {
  const ink = useMemo(() => photo.size && markInk(photo.size), [photo.size]);
  return (
    <View style={[thumbnail && styles.thumbnail, style]}>
      <StoredImage
        path={thumbnail ? photo.thumbnailPath : photo.path}
        label={thumbnail ? '' : photo.caption}
        contentFit={thumbnail ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
      {ink && photo.marks.length > 0 && <Shapes shapes={photo.marks} ink={ink} cover={thumbnail} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.photo, overflow: 'hidden', backgroundColor: colors.divider },
});
