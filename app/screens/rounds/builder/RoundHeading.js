import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../components/tasks/formatting';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { countWords } from '../../../components/ui/words';
import RoundSwatch from './RoundSwatch';

export default function RoundHeading({ round: { color, driverName, state, startAt, stops } }) {
  return (
    <Row>
      <RoundSwatch color={color} />
      <View style={styles.words}>
        <Text variant="button" role="heading" aria-level={2} numberOfLines={1}>
          {driverName}
        </Text>
        <Text variant="caption">
          {state === 'draft' ? 'Draft, not sent' : 'Sent'} · {formatDay(startAt)} ·{' '}
          {countWords(stops.length, 'stop')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minWidth: 0 } });
