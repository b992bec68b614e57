import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme';
import TimelineFold from '../../rounds/builder/TimelineFold';
import LiveMap from './LiveMap';
import MapNotes from './MapNotes';

/** The wide board's map, and what lies under it. */
export default function MapColumn({ board }) {
  return (
    <View style={styles.column}>
      <LiveMap board={board} style={styles.map}>
        <MapNotes />
      </LiveMap>
      <TimelineFold board={board} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
  map: { flex: 1 },
});
