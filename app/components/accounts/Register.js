import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Table from '../table/Table';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import List from '../ui/List';
import ListCard from '../ui/ListCard';
import QueryState from '../ui/QueryState';
import Row from '../ui/Row';
import useIsWide from '../ui/useIsWide';
import { space } from '../../constants/theme';

/**
 * One of the organisation's lists. `describe(item)` gives a ListCard's props, and a `table` of `{label, columns}` takes
 * the cards' place at a desk. `Editor` gets an item, or none to add one.
 */
export default function Register({
  query,
  items = query.data,
  describe,
  table,
  header,
  empty,
  addTitle,
  Editor,
}) {
  const [editing, setEditing] = useState(null);
  const wide = useIsWide();
  const tabular = wide && Boolean(table);
  // At a desk typing can start at once; a phone's keyboard would hide half of the sheet.
  const autoFocus = wide && !editing?.item;
  const edit = (item) => setEditing({ item });
  const add = { icon: 'add', title: addTitle, onPress: () => setEditing({}) };
  return (
    <>
      {tabular && (
        <Row spread style={styles.bar}>
          <View style={styles.search}>{header}</View>
          <Button dense {...add} />
        </Row>
      )}
      <View style={styles.list}>
        <QueryState query={query}>
          {tabular ? (
            <Table {...table} items={items} onOpen={edit} empty={<EmptyState {...empty} />} />
          ) : (
            <List
              data={items}
              renderItem={({ item }) => <ListCard {...describe(item)} onPress={() => edit(item)} />}
              header={header}
              empty={<EmptyState {...empty} />}
              onRefresh={query.refetch}
            />
          )}
        </QueryState>
      </View>
      {!tabular && <Button {...add} style={styles.add} />}
      {editing && <Editor item={editing.item} autoFocus={autoFocus} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md },
  search: { flex: 1, maxWidth: 320 },
  add: { marginHorizontal: space.gutter, marginVertical: space.md },
});
