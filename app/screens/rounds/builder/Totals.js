import { StyleSheet, View } from 'react-native';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { colors, radii, space } from '../../../constants/theme';

export const Total = ({ label, value, wrong }) => (
  <View accessible style={styles.total}>
    <Text variant="caption">{label}</Text>
    <Text variant="strong" color={wrong ? colors.danger : undefined}>
      {value}
    </Text>
  </View>
);

/** The panel of figures over a round or a proposal. Each child is a Total. */
export default function Totals({ problem, guessed, children }) {
  return (
    <View role="group" aria-label="Totals" style={styles.panel}>
      <Row wrap spread>
        {children}
      </Row>
      {problem && (
        <Text variant="caption" color={colors.danger}>
          {problem}.
        </Text>
      )}
      {guessed && <Text variant="caption">Guessed from straight lines, for lack of roads.</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.panel,
  },
  total: { maxWidth: '100%' },
});
