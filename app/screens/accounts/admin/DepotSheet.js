import { useForm } from 'react-hook-form';
import { orgSchema } from '../../../../domain/accounts/schemas';
import { sentencesByField } from '../../../../domain/errors';
import FormSheet from '../../../components/forms/FormSheet';
import resolverOf from '../../../components/forms/resolverOf';
import PlaceFields from '../../../components/places/PlaceFields';
import { placeValues, readPin } from '../../../components/places/typedAddress';
import Button from '../../../components/ui/Button';
import Text from '../../../components/ui/Text';
import { useAdmin } from '../../../services/admin.service';

const resolver = resolverOf((values) => {
  const { pin, errors } = readPin(values);
  const { data, error } = orgSchema.shape.depot.safeParse({ address: values.address, ...pin });
  return { data, errors: { ...errors, ...sentencesByField(error?.issues ?? []) } };
});

export default function DepotSheet({ depot, onClose }) {
  const admin = useAdmin();
  const form = useForm({ resolver, defaultValues: placeValues(depot) });
  const save = (place) => admin.changeOrg({ depot: place }).then(onClose);
  const remove = () => save(null).catch(({ message }) => form.setError('root', { message }));
  return (
    <FormSheet form={form} title="Depot" onSubmit={save} onClose={onClose}>
      <Text variant="secondary">New rounds start and end here. Those already made keep their places.</Text>
      <PlaceFields form={form} ifApproximate="the times of rounds will be a little out" />
      {depot && <Button variant="secondary" icon="trash-outline" title="Remove the depot" onPress={remove} />}
    </FormSheet>
  );
}
