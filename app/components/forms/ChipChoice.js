import { View } from 'react-native';
import Chip, { ChipRow } from '../ui/Chip';
import Text from '../ui/Text';

/** Any number of `options`, each `{value, label}`. With no options it says `empty`, or is left out. */
export default function ChipChoice({ label, options, value, onChange, empty }) {
  if (options.length === 0 && !empty) return null;
  const toggle = (one) =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);
  return (
    <View>
      <Text variant="label">{label}</Text>
      {options.length === 0 && <Text variant="secondary">{empty}</Text>}
      <ChipRow label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
