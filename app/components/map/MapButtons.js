import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import IconButton from '../IconButton';
import { canShowMap } from './MapSurface';

/** The column of buttons over a map. Phones zoom with two fingers, so only the browser gets zoom buttons. */
export default function MapButtons({ camera, children }) {
  if (!canShowMap()) return null;
  return (
    <View style={styles.column}>
      {children}
      {Platform.OS === 'web' && (
        <>
          <IconButton variant="circled" icon="add" label="Zoom in" onPress={() => camera.zoomBy(1)} />
          <IconButton variant="circled" icon="remove" label="Zoom out" onPress={() => camera.zoomBy(-1)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    bottom: space.gutter,
    flexWrap: 'wrap-reverse',
    pointerEvents: 'box-none',
  },
});
