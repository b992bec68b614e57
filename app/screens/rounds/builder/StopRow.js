import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SKIPS } from '../../../../domain/rounds/skips.js';
import { STATUS_LABELS, isOpen } from '../../../../domain/tasks/statuses.js';
import { describePunctuality } from '../../../../domain/tracking/wording.js';
import StopNumber from '../../../components/rounds/StopNumber';
import { formatClock, formatWindowOn } from '../../../components/tasks/formatting';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import useDragging from '../../../components/ui/useDragging';
import useRoom from '../../../components/ui/useRoom';
import { colors, statusLooks, tones } from '../../../constants/theme';
import useLive from '../../tracking/board/useLive';
import { roundRowStyles } from './roundRowStyles';
import { minutesWords } from './roundWords';
import { timesOf } from './stopTimes';

const KEY_STEPS = { ArrowUp: -1, ArrowDown: 1 };

function timeWords(stop, { source, atMs, lateMs }) {
  const time = `${source === 'estimate' ? 'ETA ' : ''}${formatClock(atMs)}`;
  if (lateMs > 0) return { time, note: describePunctuality(lateMs), late: true };
  if (source !== 'plan') return { time, note: `Plan ${formatClock(stop.arriveAt)}` };
  const waitMinutes = (Date.parse(stop.beginAt) - atMs) / 60_000;
  if (waitMinutes >= 1) return { time, note: `Waits ${minutesWords(waitMinutes)}` };
  return { time, note: stop.status === 'draft' ? null : 'Plan' };
}

function Detail({ stop, startAt, holderName, numberOfLines }) {
  const { skip, status, task, driverId } = stop;
  if (skip) {
    return (
      <Text variant="caption" color={tones.warning.text}>
        Will be skipped. {SKIPS[skip].message}
      </Text>
    );
  }
  const takenFrom = status === 'draft' && holderName && isOpen(task) && task.assigneeId !== driverId;
  const standing = status === 'draft' ? takenFrom && `Now with ${holderName}` : STATUS_LABELS[status];
  return (
    <Text variant="caption" numberOfLines={numberOfLines}>
      {formatWindowOn(stop, startAt)} · {standing || stop.customerName}
    </Text>
  );
}

/** `onStep(stop, by)` is for Alt with an arrow key, and `onDrop(dragged, stop, side)` for a stop dropped on this one. */
function StopRow({ stop, onOpen, onMenu, onStep, onDrop, ...detail }) {
  const { number, title, status, movable } = stop;
  const numberOfLines = useRoom().large ? undefined : 1;
  const { time, note, late } = useLive(stop.driverId, (_row, now, estimates) =>
    timeWords(stop, timesOf(stop, estimates, now)),
  );
  const { ref, spot } = useDragging({
    carries: movable && stop,
    spotAt: ({ y, height }) => (y < height / 2 ? 'before' : 'after'),
    onDrop: movable && ((dragged, side) => onDrop(dragged, stop, side)),
  });

  function onKeyDown(event) {
    if (!movable || !event.altKey || !KEY_STEPS[event.key]) return;
    event.preventDefault();
    onStep(stop, KEY_STEPS[event.key]);
  }

  const ink = late ? colors.danger : undefined;
  return (
    <View ref={ref} testID="round-stop" onKeyDown={onKeyDown} style={[roundRowStyles.row, styles[spot]]}>
      <Touchable style={roundRowStyles.body} onPress={() => onOpen(stop)}>
        <StopNumber number={number} look={statusLooks[status]} size={24} />
        <View style={roundRowStyles.words}>
          <Text variant="cell" numberOfLines={numberOfLines}>
            {title}
          </Text>
          <Detail {...detail} {...{ stop, numberOfLines }} />
        </View>
        <View style={roundRowStyles.times}>
          <Text variant="cell" color={ink} style={roundRowStyles.clock}>
            {time}
          </Text>
          {note && (
            <Text variant="caption" color={ink}>
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      {onMenu && stop.state === 'open' ? (
        <IconButton
          dense
          icon="ellipsis-vertical"
          color={colors.label}
          label={`Move or take out ${title}`}
          onPress={() => onMenu(stop)}
        />
      ) : (
        <View style={roundRowStyles.trailing} />
      )}
    </View>
  );
}

export default memo(StopRow);

const styles = StyleSheet.create({
  before: { boxShadow: `inset 0 2px 0 ${colors.accent}` },
  after: { boxShadow: `inset 0 -2px 0 ${colors.accent}` },
});
