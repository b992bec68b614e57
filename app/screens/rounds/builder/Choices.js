import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { foldText, searchWords } from '../../../../domain/text.js';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import Field from '../../../components/forms/Field';
import Text from '../../../components/ui/Text';

const MOST_SHOWN = 12;

/** One of `items`, by its id. `describe(item)` gives the rest of its ChoiceRow. A long list gets a search. */
export default function Choices({
  label,
  searchLabel = 'Find a driver',
  items,
  titleOf,
  describe,
  empty,
  value,
  onChange,
}) {
  const [search, setSearch] = useState('');
  if (items.length === 0) return <Text variant="secondary">{empty}</Text>;
  const words = searchWords(search);
  const matches = items.filter((item) => words.every((word) => foldText(titleOf(item)).includes(word)));
  const first = matches.slice(0, MOST_SHOWN);
  const shown = items.filter((item) => item.id === value || first.includes(item));
  return (
    <>
      {items.length > MOST_SHOWN && (
        <Field
          label={searchLabel}
          icon="search-outline"
          autoComplete="off"
          autoCorrect={false}
          hint={`Showing ${shown.length} of ${items.length}.`}
          value={search}
          onChange={setSearch}
        />
      )}
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {shown.map((item) => (
          <ChoiceRow
            key={item.id}
            title={titleOf(item)}
            {...describe(item)}
            chosen={item.id === value}
            onPress={() => onChange(item.id)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: 6 } });
