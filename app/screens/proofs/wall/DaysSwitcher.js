import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimeField from '../../../components/forms/DateTimeField';
import FieldPair from '../../../components/forms/FieldPair';
import Sheet from '../../../components/overlays/Sheet';
import Button from '../../../components/ui/Button';
import Chip, { ChipRow } from '../../../components/ui/Chip';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import { dayOf } from '../../tracking/board/useBoardDay';
import { isSameRange, nameRange, oneDay, rangeBeside, usualRanges } from './dayRanges';

function DaysSheet({ range, today, onChoose, onClose }) {
  const [typed, setTyped] = useState(range);
  const whole = typed.first && typed.last;
  const backwards = whole && typed.last < typed.first;
  const end = (name) => ({
    mode: 'date',
    value: typed[name] && parseISO(typed[name]),
    onChange: (date) => setTyped({ ...typed, [name]: date && dayOf(date) }),
  });
  const show = (
    <Button title="Show these days" disabled={!whole || backwards} onPress={() => onChoose(typed)} />
  );
  return (
    <Sheet title="Choose days" onClose={onClose} footer={show}>
      <ChipRow label="Usual days">
        {Object.entries(usualRanges(today)).map(([label, usual]) => (
          <Chip
            key={label}
            label={label}
            selected={isSameRange(usual, typed)}
            onPress={() => onChoose(usual)}
          />
        ))}
      </ChipRow>
      <FieldPair least={160}>
        <DateTimeField label="First day" {...end('first')} />
        <DateTimeField
          label="Last day"
          error={backwards && 'It comes before the first day.'}
          {...end('last')}
        />
      </FieldPair>
    </Sheet>
  );
}

export default function DaysSwitcher({ range, today, onChange, dense, style }) {
  const [choosing, setChoosing] = useState(false);
  const title = nameRange(range);
  const arrow = (step) => ({ dense, onPress: () => onChange(rangeBeside(range, step)) });
  function choose(chosen) {
    setChoosing(false);
    onChange(chosen);
  }
  return (
    <Row gap={0} role="group" aria-label="Days shown" style={style}>
      <IconButton icon="chevron-back" label="Earlier" {...arrow(-1)} />
      <Button
        dense
        variant={isSameRange(range, oneDay(today)) ? 'quiet' : 'primary'}
        title={title}
        aria-label={`${title}. Choose days`}
        onPress={() => setChoosing(true)}
        style={styles.days}
      />
      <IconButton icon="chevron-forward" label="Later" {...arrow(1)} />
      {choosing && <DaysSheet {...{ range, today }} onChoose={choose} onClose={() => setChoosing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  days: { minWidth: 104, flexGrow: 1, flexShrink: 1 },
});
