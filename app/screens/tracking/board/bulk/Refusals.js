import { View } from 'react-native';
import { groupBy } from '../../../../../domain/lists.js';
import Notice from '../../../../components/ui/Notice';
import Text from '../../../../components/ui/Text';
import { countWords } from '../../../../components/ui/words';

const MOST_NAMED = 20;

/** The `tasks` that a bulk change left alone, under each reason. `refused` holds their results by id. */
export default function Refusals({ tasks, refused }) {
  const byReason = groupBy(
    tasks.filter(({ id }) => refused.has(id)),
    ({ id }) => refused.get(id).message,
  );
  return (
    <>
      <Notice
        tone="warning"
        title={`${countWords(refused.size, 'task was', 'tasks were')} not changed`}
        message="Unless completed, they are still ticked: check them and try again."
      />
      {[...byReason].map(([reason, left]) => (
        <View key={reason}>
          <Text variant="strong">{reason}</Text>
          {left.slice(0, MOST_NAMED).map(({ id, title, customerName }) => (
            <Text key={id} variant="secondary" numberOfLines={1}>
              {title} · {customerName}
            </Text>
          ))}
          {left.length > MOST_NAMED && <Text variant="caption">and {left.length - MOST_NAMED} more</Text>}
        </View>
      ))}
    </>
  );
}
