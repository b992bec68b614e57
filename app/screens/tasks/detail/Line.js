import { StyleSheet } from 'react-native';
import Row from '../../../components/ui/Row';
import Stretch from '../../../components/ui/Stretch';
import Text from '../../../components/ui/Text';
import { space } from '../../../constants/theme';

/** One step, stock line or cost. */
export default function Line({ leading, title, hint, children }) {
  return (
    <Row gap={space.md}>
      {leading}
      <Row wrap style={styles.words}>
        <Stretch least={80}>
          <Text>{title}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </Stretch>
        {children}
      </Row>
    </Row>
  );
}

export const isQueued = (task, test) => Boolean(task.pendingActions?.some(({ payload }) => test(payload)));

const styles = StyleSheet.create({
  words: { flex: 1 },
});
