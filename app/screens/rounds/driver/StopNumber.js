import { StyleSheet } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Pinned from '../../../components/ui/Pinned';
import Text from '../../../components/ui/Text';
import { colors, radii, statusLooks } from '../../../constants/theme';

/** A disc in the colour of the stop's status. A task outside a round has no number, and shows that status's icon. */
export default function StopNumber({ stop: { number, task }, large }) {
  const { color, icon } = statusLooks[task.status];
  const size = large ? 40 : 30;
  return (
    <Pinned style={[styles.disc, { minWidth: size, height: size, backgroundColor: color }]}>
      {number ? (
        <Text variant={large ? 'button' : 'strong'} color={colors.onAccent}>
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
