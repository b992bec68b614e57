import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import PhotoViewer from '../media/PhotoViewer';
import RemoteImage from '../media/RemoteImage';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** Thumbnails of `photos` on the server (`{mediaKey, caption?, detail?, quality?}`) that open the viewer. */
export default function Gallery({ photos, name = 'Photo', firstLarge }) {
  const [shown, setShown] = useState(null);
  const isLarge = (index) => firstLarge && index === 0;
  return (
    <Row wrap style={styles.gallery}>
      {photos.map(({ mediaKey, caption, quality }, index) => (
        <View key={mediaKey} style={[styles.tile, isLarge(index) && styles.large]}>
          <Touchable aria-label={`Open ${name.toLowerCase()} ${index + 1}`} onPress={() => setShown(index)}>
            <RemoteImage
              thumb={!isLarge(index)}
              mediaKey={mediaKey}
              label={`${name} ${index + 1}`}
              style={styles.thumb}
            />
          </Touchable>
          {quality && (
            <Text variant="caption" color={colors.accent}>
              {quality === 'dark' ? 'Too dark' : 'Blurred'}
            </Text>
          )}
          {caption ? (
            <Text variant="caption" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
      {shown !== null && <PhotoViewer photos={photos} start={shown} onClose={() => setShown(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  gallery: { alignItems: 'flex-start' },
  tile: { width: '31%', maxWidth: 160, gap: space.xs },
  large: { width: '100%', maxWidth: sizes.form },
  thumb: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
