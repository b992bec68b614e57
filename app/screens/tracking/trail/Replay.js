import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../../components/ui/Card';
import LabelledValue from '../../../components/ui/LabelledValue';
import List from '../../../components/ui/List';
import Row from '../../../components/ui/Row';
import { formatClock, formatDistance } from '../../../components/tasks/formatting';
import useIsWide from '../../../components/ui/useIsWide';
import { colors, radii, space } from '../../../constants/theme';
import EventRow, { TimelineRow } from '../board/EventRow';
import { formatSpan } from '../board/liveText';
import ReplayBar from './ReplayBar';
import TrailMap from './TrailMap';
import { prepareReplay } from './replay';
import usePlayback from './usePlayback';

const SIDE_WIDTH = 380;
const TOTAL_WIDTH = 72;

function Moment({ moment: { event, stop, gap }, ...row }) {
  if (event) return <EventRow anonymous event={event} {...row} />;
  const { from, to } = stop ?? gap;
  const words = stop
    ? { icon: 'pause-outline', color: colors.text, title: `Stop ${stop.label} · ${formatSpan(to - from)}` }
    : {
        icon: 'cloud-offline-outline',
        color: colors.danger,
        title: `No positions for ${formatSpan(to - from)}`,
      };
  return <TimelineRow {...words} time={formatClock(from)} details={`Until ${formatClock(to)}`} {...row} />;
}

/** A trail's map, totals, slider and timeline, all showing the same moment. */
export default function Replay({ trail, events, tasks, name }) {
  const wide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const replay = useMemo(() => prepareReplay(trail, events), [trail, events]);
  const playback = usePlayback(replay);
  const list = useRef(null);
  const current = replay.timeline.findLastIndex(({ atMs }) => atMs <= playback.atMs);

  useEffect(() => {
    if (playback.playing && current >= 0) list.current?.scrollToIndex({ index: current, viewPosition: 0.5 });
  }, [current, playback.playing]);

  const total = { flexGrow: 1, flexBasis: TOTAL_WIDTH * fontScale };
  const totals = (
    <Card panel>
      <Row spread wrap>
        <LabelledValue label="Distance" value={formatDistance(trail.distanceKm)} style={total} />
        <LabelledValue label="Stops" value={replay.stops.length} style={total} />
        <LabelledValue label="Gaps" value={replay.gaps.length} style={total} />
      </Row>
    </Card>
  );

  return (
    <View style={[styles.fill, wide && styles.sideBySide]}>
      <View style={wide ? styles.wideStage : styles.stage}>
        <TrailMap {...{ replay, tasks, name }} atMs={playback.atMs} style={wide && styles.framed} />
        <ReplayBar replay={replay} playback={playback} />
      </View>
      <View style={wide ? { width: SIDE_WIDTH * fontScale } : styles.fill}>
        <List
          ref={list}
          header={totals}
          data={replay.timeline}
          ItemSeparatorComponent={null}
          renderItem={({ item, index }) => (
            <Moment moment={item} current={index === current} onPress={() => playback.seek(item.atMs)} />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stage: { flex: 1.4 },
  wideStage: { flex: 1, paddingLeft: space.gutter, paddingTop: space.md },
  framed: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
});
