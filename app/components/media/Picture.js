import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../constants/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Bitmap from './Bitmap';

/**
 * The frame that local and remote images share: the picture, a spinner, or a sign that it cannot be had.
 * `fault` is a sentence on what is wrong with the file itself, of which a `compact` frame shows only the sign.
 */
export default function Picture({
  uri,
  unavailable,
  fault,
  compact,
  label = 'Photo',
  resizeMode = 'cover',
  style,
}) {
  return (
    <View style={[styles.frame, style, fault && styles.faulty]}>
      {uri ? (
        <Bitmap uri={uri} label={label} resizeMode={resizeMode} />
      ) : fault ? (
        <>
          <Icon
            name="warning-outline"
            color={tones.warning.color}
            label={compact ? `${label}: ${fault}` : undefined}
          />
          {!compact && (
            <Text center style={styles.fault}>
              {fault}
            </Text>
          )}
        </>
      ) : unavailable ? (
        <Icon name="cloud-offline-outline" color={colors.label} label={`${label} could not be loaded`} />
      ) : (
        // A wall of spinners would slow the thumbnails that they wait for.
        !compact && <ActivityIndicator aria-hidden color={colors.label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
  },
  faulty: { backgroundColor: colors.input },
  fault: { padding: space.sm },
});
