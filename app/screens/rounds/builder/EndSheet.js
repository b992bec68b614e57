import { useController, useForm } from 'react-hook-form';
import { parseCoordinates } from '../../../../domain/places/coordinates.js';
import DateTimeField from '../../../components/forms/DateTimeField';
import FormField from '../../../components/forms/FormField';
import FormSheet from '../../../components/forms/FormSheet';
import resolverOf from '../../../components/forms/resolverOf';
import PlaceFields from '../../../components/places/PlaceFields';
import { placeValues } from '../../../components/places/typedAddress';
import Segments from '../../../components/ui/Segments';
import Text from '../../../components/ui/Text';
import { useOrg } from '../../../services/directory.service';
import { ENDS, kindOfPlace } from './roundEnds';
import useSheetChange from './useSheetChange';

const resolver = resolverOf(({ kind, startAt, address, coordinates }) => {
  const pin = parseCoordinates(coordinates);
  return {
    data: {
      kind,
      startAt: startAt && new Date(startAt).toISOString(),
      other: { ...pin, address: address.trim() || undefined },
    },
    errors: {
      startAt: !startAt && 'Enter a date and a time.',
      address: kind === 'other' && !pin && 'Choose a match, or paste coordinates below.',
    },
  };
});

/** Changes where a round starts and when, or where it ends: `which` says. */
export default function EndSheet({ round, which, onClose }) {
  const change = useSheetChange(round);
  const depot = useOrg().data?.depot;
  const present = kindOfPlace(round[which], depot);
  const other = present === 'other' ? round[which] : null;
  const form = useForm({
    resolver,
    defaultValues: {
      kind: present,
      startAt: round.startAt,
      ...placeValues(other),
    },
  });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const options = [
    ...(depot ? [{ value: 'depot', label: 'Depot' }] : []),
    { value: 'other', label: 'Another place' },
    { value: 'none', label: ENDS[which].nowhere },
  ];

  async function save(values) {
    const place = { depot, other: values.other, none: null }[values.kind];
    await change({ [which]: place, ...(which === 'start' && { startAt: values.startAt }) });
    onClose();
  }

  return (
    <FormSheet form={form} title={`${ENDS[which].title} of the round`} onSubmit={save} onClose={onClose}>
      {which === 'start' && (
        <FormField control={form.control} name="startAt" as={DateTimeField} label="Leaves" />
      )}
      <Segments label="Place" options={options} value={kind.value} onChange={kind.onChange} />
      {kind.value === 'other' && (
        <PlaceFields form={form} ifApproximate="the round’s times will be a little out" />
      )}
      {kind.value === 'depot' && <Text variant="secondary">{depot?.address}</Text>}
      {!depot && (
        <Text variant="caption">
          An admin can set a depot under Admin, for every new round to start and end at.
        </Text>
      )}
    </FormSheet>
  );
}
