import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import Icon from '../ui/Icon';
import Pinned from '../ui/Pinned';
import Text from '../ui/Text';

const LARGE = 40;

/** A stop's number on a disc, as on the map. With no number, the disc holds the `icon` of its `look`. */
export default function StopNumber({ number, look: { color, icon }, size = 30 }) {
  return (
    <Pinned style={[styles.disc, { minWidth: size, minHeight: size, backgroundColor: color }]}>
      {number ? (
        <Text variant={size < LARGE ? 'strong' : 'button'} color={colors.onAccent}>
          {number}
        </Text>
      ) : (
        <Icon name={icon} size={18} color={colors.onAccent} />
      )}
    </Pinned>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, borderRadius: radii.round },
});
