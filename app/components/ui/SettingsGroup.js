import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import Text from './Text';

export default function SettingsGroup({ title, children }) {
  return (
    <View style={styles.whole}>
      {title && <Text variant="label">{title}</Text>}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: space.sm },
  group: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    paddingHorizontal: space.lg,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.accentRule },
});
