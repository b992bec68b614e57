import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import Field from '../forms/Field';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import useRoom from '../ui/useRoom';
import FilterBar from './FilterBar';
import FilterSheet from './FilterSheet';

/**
 * A search field with the filters beside it. `filtering` is from useTaskFiltering; other props go to the field.
 * A `dense` one keeps to its line, and leaves the FilterBar to its screen.
 */
export default function FilterSearch({ filtering, originName, placeholder, dense, style, ...field }) {
  const { filtered, bar, sheet } = filtering;
  const { cramped } = useRoom();
  const clear = (
    <IconButton
      dense={dense}
      icon="close"
      label="Clear search"
      color={colors.label}
      onPress={() => field.onChange('')}
    />
  );
  return (
    <View style={style}>
      <Row gap={space.xs}>
        <Field
          hideLabel
          dense={dense}
          icon="search-outline"
          placeholder={cramped ? 'Search' : placeholder}
          enterKeyHint="search"
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={200}
          trailing={field.value ? clear : null}
          style={styles.field}
          {...field}
        />
        <IconButton
          dense={dense}
          variant="circled"
          icon="options-outline"
          label="Filter"
          onPress={bar.onOpen}
        />
      </Row>
      {filtered && !dense && <FilterBar {...bar} onOpen={null} />}
      <FilterSheet {...sheet} originName={originName} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
