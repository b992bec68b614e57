import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../../../../domain/tasks/statuses.js';
import { colors, fonts, statusLooks } from '../../../constants/theme';
import { formatClock } from '../../tasks/formatting';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import useDragging from '../../ui/useDragging';

const DIGIT_WIDTH = 6;

const labelOf = ({ number, title, status, fromMs, unsure, late }) =>
  [number && `Stop ${number}`, title, STATUS_LABELS[status], !unsure && formatClock(fromMs), late && 'late']
    .filter(Boolean)
    .join(', ');

/** A stop in its status's colour: hollow while its time is `unsure`, and ringed in red when it misses its window. */
export default function StopBlock({ block, selected, draggable, style, onPress }) {
  const { number = '', status, left, width, late, unsure } = block;
  const { ref } = useDragging({ carries: draggable && block });
  const { color, text } = statusLooks[status];
  const ink = unsure ? text : colors.onAccent;
  return (
    <Touchable
      ref={ref}
      aria-label={labelOf(block)}
      aria-current={selected || undefined}
      // The keyboard reaches stops through their round, and so passes a day's blocks quickly.
      tabIndex={-1}
      onPress={() => onPress(block)}
      style={[
        styles.block,
        style,
        { left, width, borderColor: color, backgroundColor: unsure ? colors.page : color },
        late && styles.late,
        selected && styles.selected,
      ]}
    >
      {status === 'failed' ? (
        <Icon name="close" size={12} color={ink} />
      ) : (
        width > DIGIT_WIDTH * String(number).length && (
          <Text allowFontScaling={false} color={ink} style={styles.number}>
            {number}
          </Text>
        )
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
  },
  late: { borderColor: colors.dangerFill, boxShadow: `0 0 0 2px ${statusLooks.failed.color}` },
  selected: { zIndex: 1, boxShadow: `0 0 0 2px ${colors.text}` },
  number: { width: 24, textAlign: 'center', fontFamily: fonts.bold, fontSize: 10, lineHeight: 14 },
});
