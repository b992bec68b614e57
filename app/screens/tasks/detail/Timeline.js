import { StyleSheet, View } from 'react-native';
import { describeEvent } from '../../../../domain/tasks/events';
import IconDisc from '../../../components/ui/IconDisc';
import Notice from '../../../components/ui/Notice';
import { Loading } from '../../../components/ui/QueryState';
import Row from '../../../components/ui/Row';
import Section from '../../../components/ui/Section';
import { arrivedLate, describeLateness, eventColor, eventIcon } from '../../../components/tasks/events';
import { formatMoment } from '../../../components/tasks/formatting';
import Text from '../../../components/ui/Text';
import { colors, space } from '../../../constants/theme';
import { useTaskEvents } from '../../../services/tasks.service';

function Entry({ event, last }) {
  return (
    <Row role="listitem" gap={space.md} style={styles.entry}>
      <View style={styles.rail}>
        <IconDisc name={eventIcon(event)} color={eventColor(event)} />
        {!last && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant="strong">{describeEvent(event)}</Text>
        <Text variant="caption">{[formatMoment(event.at), event.actorName].filter(Boolean).join(' · ')}</Text>
        {event.note ? <Text variant="secondary">{event.note}</Text> : null}
        {arrivedLate(event) && (
          <Text variant="caption" color={colors.accent}>
            {describeLateness(event)}
          </Text>
        )}
      </View>
    </Row>
  );
}

/** What happened to a task, or to one `attempt` of it. */
export default function Timeline({ taskId, attempt }) {
  const { data: events, error, refetch } = useTaskEvents(taskId, { attempt });
  return (
    <Section title="Timeline">
      {events && (
        <View role="list" aria-label="Timeline">
          {events.map((event, index) => (
            <Entry key={event.id} event={event} last={index === events.length - 1} />
          ))}
        </View>
      )}
      {!events && !error && <Loading />}
      {!events && error && (
        <Notice
          tone="neutral"
          icon={error.transient ? 'cloud-offline-outline' : undefined}
          message={error.transient ? 'The timeline needs a connection.' : error.message}
          action={{ title: 'Try again', onPress: () => refetch() }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.lg },
});
