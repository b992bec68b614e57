import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { parseCoordinates } from '../../../domain/places/coordinates';
import { formatCoordinates } from '../../../domain/places/pin';
import Field from '../forms/Field';
import TaskMap from './TaskMap';
import Notice from '../ui/Notice';
import useSettled from '../ui/useSettled';
import { colors } from '../../constants/theme';
import { useAddressSearch } from '../../services/geocode.service';
import AddressMatches from './AddressMatches';
import { leftPinBehind } from './typedAddress';

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

function useInput(control, name) {
  const { field, fieldState } = useController({ control, name });
  return { ref: field.ref, value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

/**
 * The address as the driver reads it, and the pin: from a search match, pasted coordinates or a drag.
 * `onReveal(view)` is asked to scroll the address to the top, so that its matches show above the keyboard.
 * `ifApproximate` says what a rough pin costs.
 */
export default function PlaceFields({ form: { control, setValue, trigger }, onReveal, ifApproximate }) {
  const address = useInput(control, 'address');
  const coordinates = useInput(control, 'coordinates');
  const [approximate, pinnedAddress] = useWatch({ control, name: ['approximate', 'pinnedAddress'] });
  const [searching, setSearching] = useState(false);
  const [arrowedTo, setArrowedTo] = useState(null);
  const searched = useSettled(searching ? address.value : '');
  const search = useAddressSearch(searched);
  const pin = parseCoordinates(coordinates.value);
  // While the pin still fits the address, Enter keeps it, unless a door is found for an approximate one.
  const pinFits = pin && !leftPinBehind({ address: address.value, pinnedAddress });
  const doorFound = approximate && search.data?.[0]?.approximate === false;
  const highlighted = arrowedTo ?? (pinFits && !doorFound ? null : 0);

  const addressView = useRef(null);
  const reveal = useEffectEvent(() => onReveal?.(addressView.current));
  useEffect(() => {
    if (searching) reveal();
  }, [searching]);

  // Coordinates in the address field name no address yet.
  const tiePinTo = (text) => setValue('pinnedAddress', parseCoordinates(text) ? '' : text);

  function settlePin(forAddress = address.value) {
    tiePinTo(forAddress);
    if (address.error) trigger('address');
    setSearching(false);
  }

  function placePin(text, { approximate: rough = false, forAddress } = {}) {
    setValue('approximate', rough, { shouldDirty: true });
    coordinates.onChange(text);
    if (parseCoordinates(text)) settlePin(forAddress);
  }

  function typeAddress(text) {
    address.onChange(text);
    setArrowedTo(null);
    setSearching(text.trim().length > 1);
    const pasted = parseCoordinates(text);
    if (pasted) placePin(formatCoordinates(pasted), { forAddress: text });
  }

  function pick(match) {
    const forAddress = match.completed ?? match.address;
    address.onChange(forAddress);
    placePin(formatCoordinates(match), { approximate: match.approximate, forAddress });
  }

  function moveHighlight(event) {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (!step || !search.data?.length) return;
    event.preventDefault();
    setArrowedTo(highlighted === null ? 0 : (highlighted + step + search.data.length) % search.data.length);
  }

  function pickHighlighted() {
    if (highlighted === null) return setSearching(false);
    // Matches for text typed earlier stay on show while the next ones load; Enter must not take those.
    const current = searching && searched === address.value && !search.isPlaceholderData;
    if (current && search.data?.[highlighted]) pick(search.data[highlighted]);
  }

  return (
    <>
      <View ref={addressView} collapsable={false}>
        <Field
          {...address}
          label="Address"
          icon="search-outline"
          placeholder="Number, street and town"
          autoComplete="off"
          autoCorrect={false}
          submitBehavior="submit"
          blurOnSubmit={false}
          onChange={typeAddress}
          onBlur={() => pin && !pinnedAddress && tiePinTo(address.value)}
          onKeyPress={moveHighlight}
          onSubmitEditing={pickHighlighted}
        />
      </View>
      {searching && (
        <AddressMatches
          typed={searched}
          search={search}
          highlighted={highlighted}
          onPick={pick}
          onKeepPin={pin && (() => settlePin())}
        />
      )}
      <Field
        {...coordinates}
        label="Coordinates"
        icon="pin-outline"
        hint={
          pin
            ? 'To adjust the pin, drag it or tap the map.'
            : 'A match fills these in. Or paste them, or a map link.'
        }
        autoCapitalize="none"
        autoCorrect={false}
        onChange={(text) => placePin(text)}
      />
      {approximate && (
        <Notice
          tone="warning"
          title="Approximate location"
          message={`The pin is not on the address itself, so ${ifApproximate}. Drag the pin to the door if you know it.`}
        />
      )}
      {pin && (
        <TaskMap
          pins={[{ id: 'task', label: 'Task location', color: colors.accent, ...pin }]}
          onMovePin={(moved) => placePin(formatCoordinates(moved))}
        />
      )}
    </>
  );
}
