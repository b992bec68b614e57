import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '../../constants/theme';
import { useUnsentActions } from '../../services/queue.service';
import { useConnection } from '../../services/socket.service';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Unseen from '../ui/Unseen';
import { momentWords } from '../ui/words';

const DOTS = { online: colors.success, connecting: colors.label, offline: tones.danger.color };

/** `brief` is for a crowded bar: only the dot, until there is something to say. */
export default function ConnectionStrip({ onlyWhenLost, brief, style }) {
  const { state, since } = useConnection();
  const waiting = useUnsentActions().filter((action) => action.waited && !action.refusal).length;
  const lost = state === 'offline';
  if (onlyWhenLost && !lost) return null;
  const words = lost
    ? `Offline since ${momentWords(since)}`
    : { online: 'Connected', connecting: 'Connecting…' }[state];
  const dotOnly = brief && !lost && waiting === 0;
  const Words = dotOnly ? Unseen : Text;
  return (
    <Row
      role="status"
      aria-live="polite"
      style={[!dotOnly && styles.strip, !brief && styles.apart, lost && styles.lost, style]}
    >
      <View style={[styles.dot, { backgroundColor: DOTS[state] }]} />
      <Words variant="caption" color={lost ? colors.text : colors.secondary} style={styles.words}>
        {waiting > 0 ? `${words} · ${waiting} to send` : words}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  apart: { marginHorizontal: space.gutter, marginBottom: space.sm },
  strip: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.input,
  },
  lost: { borderColor: tones.danger.color, backgroundColor: tones.danger.ground },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  words: { flexShrink: 1 },
});
