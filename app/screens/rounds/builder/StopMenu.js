import { View } from 'react-native';
import Sheet from '../../../components/overlays/Sheet';
import Chip, { ChipRow } from '../../../components/ui/Chip';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import Text from '../../../components/ui/Text';
import useRoundActions from './useRoundActions';

/** Everything that dragging a stop does, and taking it out. */
export default function StopMenu({ round, stop, onMoveAway, onClose }) {
  const actions = useRoundActions();
  const places = round.driven.filter(({ movable }) => movable);

  function moveTo(place) {
    onClose();
    if (place.id !== stop.id) actions.takePlaceOf(stop, place);
  }

  function takeOut(unassign) {
    onClose();
    actions.removeStop(round, stop, { unassign });
  }

  return (
    <Sheet title={`${stop.number}. ${stop.title}`} onClose={onClose}>
      {stop.movable && places.length > 1 && (
        <View>
          <Text variant="label">Place in the round</Text>
          <ChipRow label="Place in the round">
            {places.map((place) => (
              <Chip
                key={place.number}
                role="radio"
                label={String(place.number)}
                selected={place.id === stop.id}
                onPress={() => moveTo(place)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <SettingsGroup>
        {stop.task && (
          <SettingsRow icon="swap-horizontal" label="Move to another round" onPress={onMoveAway} />
        )}
        {round.state === 'sent' && (
          <SettingsRow
            icon="remove-circle-outline"
            label="Leave it for after the round"
            hint={`${round.driverName} keeps the task.`}
            onPress={() => takeOut(false)}
          />
        )}
        <SettingsRow
          danger
          icon="close-circle-outline"
          label="Take out of the round"
          hint={round.state === 'sent' ? 'It becomes a draft again, with no driver.' : undefined}
          onPress={() => takeOut(true)}
        />
      </SettingsGroup>
    </Sheet>
  );
}
