import { useState } from 'react';
import Sheet from '../../../components/overlays/Sheet';
import Button from '../../../components/ui/Button';
import DayChoice from './DayChoice';

export default function DaySheet({ day, confirmTitle = 'Show this day', onChoose, onClose }) {
  const [typed, setTyped] = useState(day);
  const confirm = <Button title={confirmTitle} disabled={!typed} onPress={() => onChoose(typed)} />;
  return (
    <Sheet title="Choose a day" onClose={onClose} footer={confirm}>
      <DayChoice value={typed} onChange={setTyped} onPickNear={onChoose} />
    </Sheet>
  );
}
