import { format } from 'date-fns/format';
import LabelledValue from '../../../components/ui/LabelledValue';

export default function LastContact({ user: { lastContactAt } }) {
  const when = lastContactAt ? format(lastContactAt, 'EEE d MMM yyyy, HH:mm') : 'Never';
  return <LabelledValue icon="pulse-outline" label="Last contact" value={when} />;
}
