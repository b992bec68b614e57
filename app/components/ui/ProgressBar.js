import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import Row from './Row';
import Text from './Text';

/** Long work, with what it is doing now. `progress` runs from 0 to 1. */
export default function ProgressBar({ label, progress }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.whole}
    >
      <Row>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="strong">{percent}%</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: space.sm },
  label: { flex: 1 },
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.accent },
});
