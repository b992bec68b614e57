import { StyleSheet, View } from 'react-native';
import Field from '../../../components/Field';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import FilterBar from '../../../components/task/FilterBar';
import FilterSheet from '../../../components/task/FilterSheet';
import useTaskFiltering from '../../../components/task/useTaskFiltering';
import { colors, space } from '../../../constants/theme';
import { requestFit, setSearch, useBoard } from '../../../stores/board';

/** The search field and the filters. Submitting a search brings its results into view on the map. */
export default function BoardSearch({ origin, originName, style }) {
  const search = useBoard((board) => board.search);
  const { filtered, bar, sheet } = useTaskFiltering('board', origin);
  return (
    <View style={style}>
      <Row gap={space.xs}>
        <Field
          hideLabel
          label="Search by driver, vehicle, customer or address"
          placeholder="Name, plate, address"
          icon="search-outline"
          enterKeyHint="search"
          autoCorrect={false}
          autoCapitalize="none"
          value={search}
          onChange={setSearch}
          onSubmitEditing={requestFit}
          trailing={
            search ? (
              <IconButton
                icon="close"
                label="Clear search"
                color={colors.label}
                onPress={() => setSearch('')}
              />
            ) : null
          }
          style={styles.field}
        />
        {!filtered && (
          <IconButton variant="circled" icon="options-outline" label="Filter" onPress={bar.onOpen} />
        )}
      </Row>
      {filtered && <FilterBar {...bar} />}
      <FilterSheet {...sheet} originName={originName} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
