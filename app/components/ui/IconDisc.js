import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import Icon from './Icon';

export default function IconDisc({ name, size = 32, color = colors.accent, ground = colors.disc }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
