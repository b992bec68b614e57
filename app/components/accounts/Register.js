import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import List from '../ui/List';
import ListCard from '../ui/ListCard';
import QueryState from '../ui/QueryState';
import useIsWide from '../ui/useIsWide';
import { space } from '../../constants/theme';

/** One of the organisation's lists. `describe(item)` gives a ListCard's props; `Editor` gets an item, or none to add one. */
export default function Register({ query, items = query.data, describe, header, empty, addTitle, Editor }) {
  const [editing, setEditing] = useState(null);
  // At a desk typing can start at once; a phone's keyboard would hide half of the sheet.
  const autoFocus = useIsWide() && !editing?.item;
  return (
    <>
      <View style={styles.list}>
        <QueryState query={query}>
          <List
            data={items}
            renderItem={({ item }) => <ListCard {...describe(item)} onPress={() => setEditing({ item })} />}
            header={header}
            empty={<EmptyState {...empty} />}
            onRefresh={query.refetch}
          />
        </QueryState>
      </View>
      <Button icon="add" title={addTitle} onPress={() => setEditing({})} style={styles.add} />
      {editing && <Editor item={editing.item} autoFocus={autoFocus} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  add: { marginHorizontal: space.gutter, marginVertical: space.md },
});
