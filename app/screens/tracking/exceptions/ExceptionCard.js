import { StyleSheet, View } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import useIsWide from '../../../components/ui/useIsWide';
import { momentWords } from '../../../components/ui/words';
import { colors, radii, space, tones } from '../../../constants/theme';
import { useEstimate } from '../../../services/estimates.service';
import useRemedies from './useRemedies';
import { describeException } from './wording';

/** `onOpen(exception)` shows what it is about, and `onMend({taskId} or {roundId})` asks for a `RemedySheet`. */
export default function ExceptionCard({ exception, over, current, onOpen, onMend, onAcknowledge }) {
  const { id, taskId, acknowledgedAt, acknowledgedByName } = exception;
  const { tone, icon, title, subject, facts } = describeException(exception, useEstimate(taskId)?.eta);
  const remedies = useRemedies(exception, onMend);
  const dense = useIsWide();
  const waiting = !over && !acknowledgedAt;
  const look = tones[waiting ? tone : 'neutral'];
  return (
    <View
      testID="exception"
      style={[
        styles.card,
        { backgroundColor: look.ground },
        waiting && { borderColor: look.color },
        current && styles.current,
      ]}
    >
      <Row gap={0} style={styles.top}>
        <Touchable style={styles.words} onPress={() => onOpen(exception)}>
          <Row gap={6}>
            <Icon name={icon} size={16} color={look.text} />
            <Text variant="strong" color={look.text} style={styles.title}>
              {title}
            </Text>
          </Row>
          <Text numberOfLines={2}>{subject}</Text>
          <Text variant="caption" color={colors.secondary}>
            {facts}
          </Text>
        </Touchable>
        {waiting && (
          <IconButton
            dense={dense}
            variant="circled"
            icon="checkmark"
            label={`Acknowledge: ${title}, ${subject}`}
            onPress={() => onAcknowledge([id])}
          />
        )}
      </Row>
      {!over && (
        <Row wrap gap={6}>
          {remedies.map((remedy, index) => (
            <Button
              key={remedy.title}
              compact
              dense={dense}
              variant={waiting && index === 0 ? 'secondary' : 'quiet'}
              {...remedy}
            />
          ))}
        </Row>
      )}
      {!waiting && (
        <Text variant="caption">
          {over
            ? 'No longer current'
            : `Acknowledged by ${acknowledgedByName}, ${momentWords(acknowledgedAt)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  current: { borderColor: colors.text },
  top: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  title: { flex: 1 },
});
