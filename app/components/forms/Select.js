import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type } from '../../constants/theme';
import { deskSizes } from '../ui/deskSizes';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

// An iPhone's picker is a tall wheel, so it stays folded until it is tapped.
function Wheel({ label, shown, dense: _dense, enabled, children, ...picker }) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.wheel}>
      <PickerButton {...{ label, shown, open }} disabled={!enabled} onPress={() => setOpen(!open)} />
      {open && (
        <Picker itemStyle={type.input} {...picker}>
          {children}
        </Picker>
      )}
    </View>
  );
}

function Dropdown({ label, shown: _shown, dense, ...picker }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      dropdownIconColor={colors.label}
      style={[styles.dropdown, dense && styles.dense]}
      {...picker}
    />
  );
}

const Control = Platform.OS === 'ios' ? Wheel : Dropdown;

/** `options` are `{value, label}`. With a `placeholder`, choosing it gives null. */
export default function Select({ options, value, onChange, placeholder, disabled, ...frame }) {
  const choices = placeholder ? [{ value: null, label: placeholder }, ...options] : options;
  // A browser's picker speaks only in strings.
  const textOf = (choiceValue) => String(choiceValue ?? '');
  const find = (text) => choices.find((choice) => textOf(choice.value) === textOf(text));
  return (
    <FieldFrame {...frame}>
      <Control
        label={frame.label}
        dense={frame.dense}
        shown={find(value)?.label}
        enabled={!disabled}
        selectedValue={textOf(value)}
        onValueChange={(text) => onChange(find(text).value)}
      >
        {choices.map((choice) => (
          <Picker.Item key={textOf(choice.value)} value={textOf(choice.value)} label={choice.label} />
        ))}
      </Control>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1 },
  dropdown: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    marginRight: space.sm,
    paddingHorizontal: space.sm,
    backgroundColor: colors.input,
    borderRadius: radii.control,
    borderWidth: 0,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  dense: { minHeight: deskSizes.control, fontSize: deskSizes.typed },
});
