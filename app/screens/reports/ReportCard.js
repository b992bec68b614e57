import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { colors, sizes, space } from '../../constants/theme';

/** A report's row on a phone. Where its figures open something of their own, the card itself does not. */
export default function ReportCard({ table: { columns, open }, item, go }) {
  const { fontScale } = useWindowDimensions();
  const heading = columns.find(({ muted }) => muted === false);
  const name = heading.cell(item);
  return (
    <Card onPress={columns.some((column) => column.open) ? undefined : () => open(item, go)}>
      <Text variant="button">{name}</Text>
      <Row wrap gap={0} style={styles.facts}>
        {columns.map((column) => {
          const value = column !== heading && column.cell(item);
          if (!value) return null;
          const Fact = column.open ? Touchable : View;
          return (
            <Fact
              key={column.key}
              {...(column.open && {
                'aria-label': `${name}, ${column.title}: ${value}`,
                onPress: () => column.open(item, go),
              })}
              style={[styles.fact, { minWidth: 120 * fontScale }, column.flex > 1 && styles.long]}
            >
              <Text variant="label">{column.title}</Text>
              {typeof value === 'string' ? (
                <Text color={column.open && colors.accent}>{value}</Text>
              ) : (
                <Row gap={space.xs}>{value}</Row>
              )}
            </Fact>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', marginBottom: -space.sm },
  fact: { flexBasis: '50%', minHeight: sizes.target, paddingBottom: space.sm },
  long: { flexBasis: '100%' },
});
