import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import SearchField from '../forms/SearchField';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import FilterBar from './FilterBar';
import FilterSheet from './FilterSheet';

/**
 * A search field with the filters beside it. `filtering` is from useTaskFiltering; other props go to the field.
 * A `dense` one keeps to its line, and leaves the FilterBar to its screen.
 */
export default function FilterSearch({ filtering, originName, dense, style, ...field }) {
  const { filtered, bar, sheet } = filtering;
  return (
    <View style={style}>
      <Row gap={space.xs}>
        <SearchField dense={dense} style={styles.field} {...field} />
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
