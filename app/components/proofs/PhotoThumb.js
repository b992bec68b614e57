import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { useUploadProgress } from '../../services/media.service';
import Icon from '../ui/Icon';
import LocalImage from '../media/LocalImage';
import Touchable from '../ui/Touchable';

function uploadLook(progress) {
  if (progress === 1) return { words: 'uploaded', icon: 'checkmark-circle', color: colors.success };
  if (progress === undefined) return { words: 'saved on this device', icon: 'time-outline' };
  return { words: 'uploading', icon: 'arrow-up' };
}

/** A photo that is still on the device, with how far its upload has got. */
export default function PhotoThumb({ photo, number, name = `Photo ${number}`, size, onPress }) {
  const progress = useUploadProgress(photo.file);
  const { words, icon, color } = uploadLook(progress);
  const label = [name, photo.quality, words].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.thumb, { width: size, height: size }, photo.quality && styles.poor]}
    >
      <LocalImage file={photo.file} label={name} style={StyleSheet.absoluteFill} />
      {photo.quality && (
        <View style={[styles.badge, styles.left]}>
          <Icon name="warning" size={12} color={colors.accent} />
        </View>
      )}
      <View style={[styles.badge, styles.right]}>
        <Icon name={icon} size={16} color={color} />
      </View>
      {progress < 1 && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${Math.round(progress * 100)}%` }]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: { borderRadius: radii.control, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  poor: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: 2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  left: { left: 2 },
  right: { right: 2 },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.scrim },
  bar: { height: space.xs, backgroundColor: colors.accent },
});
