import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../components/tasks/formatting';
import Button from '../../../components/ui/Button';
import CountBadge from '../../../components/ui/CountBadge';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import { countWords } from '../../../components/ui/words';
import { colors } from '../../../constants/theme';
import { useTaskList } from '../../../services/tasks.service';
import { setDay } from '../../../stores/board';
import { useFilters } from '../../../stores/filters';
import DaySheet from './DaySheet';
import useBoardDay, { boundsOf, dayAfter } from './useBoardDay';

function useDraftCount(day) {
  const { data, isPlaceholderData } = useTaskList({ ...boundsOf(day), status: ['draft'] });
  return isPlaceholderData ? 0 : data?.filter((task) => !task.withdrawnAt).length;
}

/** The day that the board shows. The next day's drafts are counted on its arrow, so that none is forgotten. */
export default function DaySwitcher({ dense, style }) {
  const { day, today, isToday } = useBoardDay();
  const { fromDay, toDay } = useFilters('board');
  const [choosing, setChoosing] = useState(false);
  const drafts = useDraftCount(dayAfter(day));
  const dated = Boolean(fromDay || toDay);
  const title = dated ? 'Dates' : formatDay(parseISO(day), parseISO(today));

  function show(chosen) {
    setChoosing(false);
    setDay(chosen === today ? null : chosen);
  }
  return (
    <Row gap={0} role="group" aria-label="Day shown" style={style}>
      <IconButton
        dense={dense}
        icon="chevron-back"
        label="Previous day"
        onPress={() => show(dayAfter(day, -1))}
      />
      <Button
        dense
        variant={isToday && !dated ? 'quiet' : 'primary'}
        title={title}
        aria-label={`${title}. Choose a day`}
        onPress={() => setChoosing(true)}
        style={styles.day}
      />
      <IconButton
        dense={dense}
        icon="chevron-forward"
        label={drafts ? `Next day, ${countWords(drafts, 'draft')}` : 'Next day'}
        onPress={() => show(dayAfter(day))}
      />
      <CountBadge count={drafts} style={[styles.drafts, dense && styles.denseDrafts]} />
      {choosing && <DaySheet day={day} onChoose={show} onClose={() => setChoosing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Wide enough for any day, so that the arrow stays under the pointer.
  day: { minWidth: 104, flexGrow: 1, flexShrink: 1, paddingHorizontal: 0 },
  drafts: { position: 'absolute', top: 0, right: 0, backgroundColor: colors.border, pointerEvents: 'none' },
  denseDrafts: { top: -9, right: -6 },
});
