import { useState } from 'react';
import { View } from 'react-native';
import { foldText, searchWords } from '../../../domain/text';
import Chip, { ChipRow } from '../ui/Chip';
import ClearButton from './ClearButton';
import Field from './Field';

const SHOWN = 8;

/** In place of a Select whose `options` are too many to scroll through: a search, and its first matches. */
export default function SearchedChoice({ options, value, onChange, hint, ...field }) {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const found = ({ label }) => words.every((word) => foldText(label).includes(word));
  const matches = words.length > 0 ? options.filter(found) : [];
  const chosen = options.find((option) => option.value === value);
  const first = matches.slice(0, SHOWN);
  const shown = !chosen || first.includes(chosen) ? first : [chosen, ...first];

  function progress() {
    if (words.length > 0 && matches.length === 0) return 'Nobody has that name.';
    return matches.length > SHOWN ? `${matches.length} match. Type more of the name.` : hint;
  }

  const clear = chosen && <ClearButton label={field.label} onPress={() => onChange(null)} />;
  return (
    <View>
      <Field
        {...field}
        placeholder="Type a name"
        autoComplete="off"
        autoCorrect={false}
        hint={progress()}
        trailing={clear}
        value={search}
        onChange={setSearch}
        onSubmitEditing={() => matches.length === 1 && onChange(matches[0].value)}
      />
      <ChipRow label="Matches">
        {shown.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option === chosen}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
