import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pinned from '../../../components/ui/Pinned';
import Segments from '../../../components/ui/Segments';
import { space } from '../../../constants/theme';
import { nameRound } from './stopWords';

const idOf = (round) => round?.id ?? 'other';

/** Shows one of the day's rounds `as` a component, the next stop's at first. Tasks outside the rounds count as one. */
export default function OneRound({ day, as: Pane }) {
  const [chosenId, setChosenId] = useState(null);
  const rounds = day.stops.every(({ round }) => round) ? day.rounds : [...day.rounds, undefined];
  const options = rounds.map((each) => ({ value: idOf(each), label: nameRound(each) }));
  const usualId = idOf(day.next ? day.next.round : day.rounds.at(-1));
  const id = options.some(({ value }) => value === chosenId) ? chosenId : usualId;
  const stops = useMemo(() => day.stops.filter(({ round }) => idOf(round) === id), [day, id]);
  return (
    <>
      {options.length > 1 && (
        <Pinned style={styles.choice}>
          <Segments label="Round" options={options} value={id} onChange={setChosenId} />
        </Pinned>
      )}
      <Pane key={id} stops={stops} />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
