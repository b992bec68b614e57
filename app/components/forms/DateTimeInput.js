import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PickerButton from './PickerButton';

const PATTERNS = { date: 'EEE d MMM yyyy', time: 'HH:mm', datetime: 'EEE d MMM yyyy, HH:mm' };

// Android has no combined dialog: it asks for the day, then the time.
function askOnAndroid([mode, ...laterModes], value, onChosen) {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: true,
    onValueChange: (_event, date) =>
      laterModes.length ? askOnAndroid(laterModes, date, onChosen) : onChosen(date),
  });
}

export default function DateTimeInput({ label, mode, value, onValueChange, disabled }) {
  const [open, setOpen] = useState(false);

  function toggle() {
    const start = value ?? new Date();
    if (Platform.OS === 'android')
      return askOnAndroid(mode === 'datetime' ? ['date', 'time'] : [mode], start, onValueChange);
    // The wheel reports only changes, so what it opens on has to count as chosen.
    if (!value) onValueChange(start);
    setOpen(!(open && value));
  }

  const shown = value ? format(value, PATTERNS[mode]) : null;
  const wheelOpen = open && Boolean(value);
  return (
    <View style={styles.input}>
      <PickerButton {...{ label, shown, disabled }} open={wheelOpen} placeholder="Not set" onPress={toggle} />
      {wheelOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          display="spinner"
          themeVariant="dark"
          onValueChange={(_event, date) => onValueChange(date)}
          style={styles.wheel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  wheel: { width: '100%' },
});
