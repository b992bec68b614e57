import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import Notice from '../ui/Notice';

/** Stands where a map cannot be drawn. */
export default function MapNotice({ title, hint }) {
  return (
    <View style={styles.place}>
      <Notice tone="neutral" icon="map-outline" title={title} message={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexGrow: 1, justifyContent: 'center', padding: space.md },
});
