import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import Icon from '../ui/Icon';

/** The frame that local and remote images share: the picture, a spinner, or a sign that it cannot be had. */
export default function Picture({ uri, unavailable, label = 'Photo', resizeMode = 'cover', style }) {
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : unavailable ? (
        <Icon name="cloud-offline-outline" color={colors.label} label={`${label} could not be loaded`} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.label} />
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
});
