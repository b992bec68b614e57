import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function SettingsRow({ icon, label, hint, danger, onPress }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress })} style={styles.row}>
      <Icon name={icon} color={danger ? colors.danger : colors.accent} />
      <View style={styles.words}>
        <Text variant="strong" color={danger && colors.danger}>
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {onPress && !danger && <Icon name="chevron-forward" size={18} color={colors.label} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});
