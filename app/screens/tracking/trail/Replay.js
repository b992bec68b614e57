import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatSpan } from '../../../../domain/tracking/wording.js';
import Card from '../../../components/ui/Card';
import LabelledValue from '../../../components/ui/LabelledValue';
import List from '../../../components/ui/List';
import Row from '../../../components/ui/Row';
import { formatDistance } from '../../../components/tasks/formatting';
import useIsWide from '../../../components/ui/useIsWide';
import { momentWords } from '../../../components/ui/words';
import { colors, radii, space } from '../../../constants/theme';
import EventRow, { TimelineRow } from '../board/EventRow';
import ReplayBar from './ReplayBar';
import TrailMap from './TrailMap';
import { gapLabel, prepareReplay } from './replay';
import usePlayback from './usePlayback';

const SIDE_WIDTH = 380;
const TOTAL_WIDTH = 72;

function wordsFor({ stop, gap }, length) {
  if (stop) return { icon: 'pause-outline', color: colors.text, title: `Stop ${stop.label} · ${length}` };
  const title = !gap.break || gap.break === 'off_shift' ? `${gapLabel(gap)} for ${length}` : gapLabel(gap);
  return gap.break
    ? { icon: 'unlink-outline', color: colors.secondary, title }
    : { icon: 'cloud-offline-outline', color: colors.danger, title };
}

function Moment({ moment, ...row }) {
  if (moment.event) return <EventRow anonymous event={moment.event} {...row} />;
  const { from, to } = moment.stop ?? moment.gap;
  const words = wordsFor(moment, formatSpan(to - from));
  const details = `Until ${momentWords(to)}${moment.gap?.break ? ' · no distance counted' : ''}`;
  return <TimelineRow {...words} time={momentWords(from)} details={details} {...row} />;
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
