import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ClipBox } from './badgeShapes';

interface BadgePhotoProps {
  uri: string;
  clips: readonly ClipBox[];
  /** Points per unit of the badge's 100 × 100 box. */
  pointsPerUnit: number;
  onSettled?: () => void;
}

/** Clips with nested views, because an image inside an SVG reports no load error and is not captured. */
export function BadgePhoto({
  uri,
  clips,
  pointsPerUnit,
  onSettled,
}: BadgePhotoProps): ReactElement {
  const photo = (
    <Image
      testID="badge-photo"
      source={{ uri }}
      resizeMode="cover"
      fadeDuration={0}
      onLoad={onSettled}
      onError={onSettled}
      style={styles.photo}
    />
  );
  return clips.reduceRight(
    (content, clip, index) => (
      <View
        style={[
          styles.clip,
          index === 0 && { start: clip.left * pointsPerUnit, top: clip.top * pointsPerUnit },
          {
            width: clip.width * pointsPerUnit,
            height: clip.height * pointsPerUnit,
            borderTopLeftRadius: clip.topRadius * pointsPerUnit,
            borderTopRightRadius: clip.topRadius * pointsPerUnit,
            borderBottomLeftRadius: clip.bottomLeftRadius * pointsPerUnit,
            borderBottomRightRadius: clip.bottomRightRadius * pointsPerUnit,
          },
        ]}
      >
        {content}
      </View>
    ),
    photo,
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  photo: { width: '100%', height: '100%' },
});
