import { StyleSheet, View } from 'react-native';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import { formatClock } from '../../../components/tasks/formatting';
import Avatar from '../../../components/ui/Avatar';
import Notice from '../../../components/ui/Notice';
import Text from '../../../components/ui/Text';
import { useUsers } from '../../../services/directory.service';
import { minutesWords } from '../../rounds/builder/roundWords';

const MOST_NAMED = 3;

const detailOf = ({ addedMinutes, number, arriveAt }) =>
  [
    `Adds ${minutesWords(addedMinutes)} of driving`,
    number && `stop ${number}`,
    `there at ${formatClock(arriveAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');

function warningOf({ isLate, overtimeMinutes, overCapacity, makesLate }) {
  const named = makesLate
    .slice(0, MOST_NAMED)
    .map(({ customerName, minutes }) => `${customerName} (${minutesWords(minutes)})`);
  const more = makesLate.length > MOST_NAMED ? ` and ${makesLate.length - MOST_NAMED} more` : '';
  return [
    isLate && 'Arrives after its window.',
    overtimeMinutes > 0 && `Ends ${minutesWords(overtimeMinutes)} after their hours.`,
    overCapacity && 'Too much for the vehicle.',
    named.length > 0 && `Makes late: ${named.join(', ')}${more}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The drivers to whose day a task adds least, or `otherwise` where there are none. `onChoose(driverId, place)` takes one. */
export default function SuggestedDrivers({ query, recipient, onChoose, otherwise }) {
  const users = useUsers().data;
  if (query.isPending) return <Text variant="secondary">Finding whose day it fits best…</Text>;
  if (query.error) {
    const action = { title: 'Try again', onPress: () => query.refetch() };
    return <Notice tone="neutral" title="No suggestions" message={query.error.message} action={action} />;
  }
  if (query.data.length === 0) return otherwise;

  function choice(suggestion) {
    const { driverId, place } = suggestion;
    const name = users?.find(({ id }) => id === driverId)?.displayName ?? '…';
    return (
      <ChoiceRow
        key={driverId}
        leading={<Avatar name={name} size={32} />}
        title={name}
        detail={detailOf(suggestion)}
        warning={warningOf(suggestion)}
        chosen={recipient.id === driverId && recipient.place?.driverId === driverId}
        onPress={() => onChoose(driverId, place)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Suggested drivers" style={styles.choices}>
      <Text variant="label">Suggested drivers</Text>
      {query.data.map(choice)}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: 6 } });
