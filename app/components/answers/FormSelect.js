import { useForms } from '../../services/directory.service';
import Select from '../forms/Select';

/** The id of one of the organisation's forms, or null. A retired one is listed only while it is chosen, or `kept`. */
export default function FormSelect({ kept, ...select }) {
  const options = (useForms().data ?? [])
    .filter(({ id, active }) => active || id === select.value || id === kept)
    .map(({ id, name, active }) => ({ value: id, label: active ? name : `${name} (retired)` }));
  return <Select icon="clipboard-outline" placeholder="No form" options={options} {...select} />;
}
