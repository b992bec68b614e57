import { StyleSheet } from 'react-native';
import { allows } from '../../../../domain/tasks/transitions';
import AcceptButton from '../../../components/tasks/AcceptButton';
import showDirections from '../../../components/tasks/showDirections';
import StartButton from '../../../components/tasks/StartButton';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { useJustChanged } from '../../../components/ui/useSettled';
import { countWords } from '../../../components/ui/words';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { acceptAll } from '../../../services/taskActions.service';
import { useAccount } from '../../../stores/session';
import { showToast } from '../../../stores/toasts';
import BottomBar from '../../tasks/detail/BottomBar';

const PANES = {
  stops: { title: 'Stops', icon: 'list-outline' },
  map: { title: 'Map', icon: 'map-outline' },
  load: { title: 'Load', icon: 'cube-outline' },
};

/** A Button's props, if the round ends anywhere but at its last stop. */
export const wayBack = ({ end }) =>
  end && { title: 'Navigate back', icon: 'navigate', onPress: () => showDirections(end) };

function PaneButton({ pane, onPane }) {
  const { title, icon } = PANES[pane];
  return (
    <Touchable aria-label={title} onPress={() => onPane(pane)} style={styles.pane}>
      <Icon name={icon} color={colors.accent} />
      <Text variant="caption" color={colors.text}>
        {title}
      </Text>
    </Touchable>
  );
}

function AcceptAll({ tasks, ...button }) {
  const account = useAccount();
  const press = () =>
    acceptAll(account, tasks).catch(({ message }) => showToast(message, { tone: 'warning' }));
  return <Button icon="checkmark-done" onPress={press} {...button} />;
}

function NextStep({ day, unaccepted, ...button }) {
  if (!day.next) {
    const back = wayBack(day.rounds.at(-1));
    return back && <Button {...back} {...button} />;
  }
  const { task, number } = day.next;
  if (unaccepted.includes(task)) return <AcceptAll tasks={unaccepted} title="Accept all" {...button} />;
  if (allows(task, 'accept')) return <AcceptButton task={task} {...button} />;
  if (allows(task, 'complete')) {
    const prove = () => goTo('ProofCapture', { taskId: task.id });
    return <Button title="Complete" icon="camera" onPress={prove} {...button} />;
  }
  // A Start cannot be taken back, so another day's is left to the task's own screen.
  if (!day.isToday) return null;
  return (
    <StartButton withDirections task={task} title={number ? `Start stop ${number}` : 'Start'} {...button} />
  );
}

/** Under the thumb: the other views of the round, and the one next step. */
export default function RoundActions({ day, pane, onPane }) {
  const unaccepted = day.stops
    .filter(({ round, task }) => round && allows(task, 'accept'))
    .map(({ task }) => task);
  // A tap that was on its way when the round changed was meant for other stops.
  const changed = useJustChanged([day.next, ...unaccepted].map((each) => each?.id).join());
  return (
    <BottomBar>
      {unaccepted.length > 0 && !unaccepted.includes(day.next.task) && (
        <AcceptAll
          tasks={unaccepted}
          variant="secondary"
          title={`Accept ${countWords(unaccepted.length, 'new stop')}`}
          disabled={changed}
          style={styles.line}
        />
      )}
      {['map', 'load'].map((name) => (
        <PaneButton key={name} pane={name === pane ? 'stops' : name} onPane={onPane} />
      ))}
      <NextStep day={day} unaccepted={unaccepted} disabled={changed} style={styles.step} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  pane: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minWidth: sizes.input,
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentFaint,
  },
  line: { width: '100%' },
  step: { flexGrow: 40, flexBasis: 0 },
});
