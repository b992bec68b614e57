import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import useIsWide from '../ui/useIsWide';
import PhotoViewer from './PhotoViewer';
import RemoteImage from './RemoteImage';
import SavePhotoButton from './SavePhotoButton';

function Strip({ photos, index, onIndex }) {
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbs}>
      {photos.map(({ mediaKey, caption }, each) => (
        <Touchable
          key={each}
          aria-label={`Show ${caption ?? `photo ${each + 1}`}`}
          aria-current={each === index}
          onPress={() => onIndex(each)}
        >
          <RemoteImage
            thumb
            mediaKey={mediaKey}
            label={`Thumbnail ${each + 1}`}
            style={[styles.thumb, each === index && styles.chosen]}
          />
          {caption && (
            <Text variant="caption" color={colors.text} numberOfLines={1} style={styles.name}>
              {caption}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

/**
 * One of `photos` (as for PhotoViewer) as large as there is room, and the others beneath it. The next, and those
 * whose media keys are `ahead`, lie unseen under it, so that they show at once.
 */
export default function PhotoStage({ photos, index, onIndex, ahead = [] }) {
  const wide = useIsWide();
  const [zooming, setZooming] = useState(false);
  const photo = photos[index];
  const mounted = new Set([photo?.mediaKey, photos[index + 1]?.mediaKey, ...ahead].filter(Boolean));
  return (
    <View style={[styles.stage, wide && styles.fill]}>
      <View style={[styles.frame, wide ? styles.fill : styles.square]}>
        {[...mounted].sort().map((key) => (
          <View
            key={key}
            aria-hidden={key !== photo?.mediaKey}
            style={[StyleSheet.absoluteFill, key !== photo?.mediaKey && styles.unseen]}
          >
            <RemoteImage
              mediaKey={key}
              label={`Photo ${index + 1}`}
              resizeMode="contain"
              style={styles.fill}
            />
          </View>
        ))}
        {photo ? (
          <Touchable
            aria-label={`Open photo ${index + 1}`}
            style={StyleSheet.absoluteFill}
            onPress={() => setZooming(true)}
          />
        ) : (
          <Text variant="secondary">There is no photo.</Text>
        )}
      </View>
      {photo && (
        <Row wrap gap={space.md} style={styles.beneath}>
          {photos.length > 1 && <Strip {...{ photos, index, onIndex }} />}
          <Row style={styles.about}>
            <View style={styles.fill}>
              <Text variant="strong" numberOfLines={2}>
                {photo.caption ?? `Photo ${index + 1}`}
              </Text>
              {photo.detail && <Text variant="caption">{photo.detail}</Text>}
            </View>
            <SavePhotoButton mediaKey={photo.mediaKey} fileName={photo.fileName} />
          </Row>
        </Row>
      )}
      {zooming && <PhotoViewer photos={photos} start={index} onClose={() => setZooming(false)} />}
    </View>
  );
}

const THUMB = 64;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { gap: space.sm },
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  square: { width: '100%', aspectRatio: 1, maxHeight: sizes.form },
  unseen: { opacity: 0 },
  beneath: { minHeight: THUMB, alignContent: 'center' },
  about: { flexGrow: 1, flexBasis: 240 },
  strip: { flexGrow: 0, maxWidth: '100%' },
  thumbs: { gap: space.sm },
  thumb: {
    width: (THUMB * 4) / 3,
    height: THUMB,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  name: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 2,
    paddingHorizontal: space.xs,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.scrim,
  },
  chosen: { borderColor: colors.accent },
});
