import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';

/** True where a proof's photos are on a stage, so that its record leaves them out. */
export const PhotosShown = createContext(false);

/** A desk's view of a proof: the `stage` first and large, and the facts beside it. With none, only the facts. */
export default function BesidePhotos({ stage, children }) {
  return (
    <View style={styles.sides}>
      {stage && <View style={styles.stage}>{stage}</View>}
      <View style={stage ? styles.facts : styles.fill}>
        <PhotosShown value={Boolean(stage)}>{children}</PhotosShown>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sides: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1, paddingLeft: space.gutter, paddingVertical: space.sm },
  facts: { width: sizes.form },
});
