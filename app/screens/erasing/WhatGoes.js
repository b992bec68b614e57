import Card from '../../components/ui/Card';
import LabelledValue from '../../components/ui/LabelledValue';
import { countWords } from '../../components/ui/words';
import { colors } from '../../constants/theme';

export const ABOUT_BACKUPS = 'Backups keep what they hold, and so do files that were downloaded or sent on.';

/** Of `tasks` from a preview, or else of any. */
export default function WhatGoes({ tasks }) {
  function all(name, one, many) {
    const count = tasks?.reduce((sum, { counts }) => sum + counts[name], 0);
    return tasks ? count > 0 && countWords(count, one, many) : many;
  }
  const going = [
    'Title, reference, name, phone, address, pin, notes and answers',
    all('pictures', 'photo or signature', 'photos and signatures'),
    all('messages', 'linked message', 'linked messages'),
  ];
  return (
    <Card panel>
      <LabelledValue
        icon="trash-outline"
        color={colors.danger}
        label="Goes for good"
        value={`${going.filter(Boolean).join('; ')}.`}
      />
      <LabelledValue
        icon="stats-chart-outline"
        label="Stays"
        value="Counts, times, stock and costs, so reports add up as before. So do drivers’ trails."
      />
      <LabelledValue icon="archive-outline" label="Not reached" value={ABOUT_BACKUPS} />
    </Card>
  );
}
