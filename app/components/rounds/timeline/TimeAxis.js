import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii } from '../../../constants/theme';
import { formatClock } from '../../tasks/formatting';
import Text from '../../ui/Text';

const LABEL_WIDTH = 48;

export default function TimeAxis({ scale: { width, hours, xOf }, nowMs }) {
  const at = (ms) => [styles.label, { left: xOf(ms) - LABEL_WIDTH / 2 }];
  const fits = (ms) => xOf(ms) > LABEL_WIDTH / 2 && xOf(ms) < width - LABEL_WIDTH / 2;
  const isClearOfNow = (ms) => !nowMs || Math.abs(xOf(ms) - xOf(nowMs)) > LABEL_WIDTH;
  return (
    <View aria-hidden style={[styles.axis, { width }]}>
      {hours
        .filter(fits)
        .filter(isClearOfNow)
        .map((ms) => (
          <Text key={ms} variant="caption" center style={at(ms)}>
            {formatClock(ms)}
          </Text>
        ))}
      {nowMs && (
        <Text variant="caption" center color={colors.onAccent} style={[at(nowMs), styles.now]}>
          {formatClock(nowMs)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22, overflow: 'hidden' },
  label: { position: 'absolute', bottom: 1, width: LABEL_WIDTH },
  now: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.text,
    fontFamily: fonts.bold,
  },
});
