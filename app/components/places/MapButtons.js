import { Children, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import { canShowMap } from './MapSurface';

const EDGES = { top: space.sm, right: space.sm, bottom: space.gutter };
const ZOOM_BUTTONS = Platform.OS === 'web' ? 2 : 0;

// On a low map the buttons wrap into further columns.
function cornerOf(count, mapHeight) {
  const inColumn = Math.max(1, Math.floor((mapHeight - EDGES.top - EDGES.bottom) / sizes.target));
  return {
    width: EDGES.right + Math.ceil(count / inColumn) * sizes.target,
    height: EDGES.top + Math.min(count, inColumn) * sizes.target,
  };
}

/** The column of buttons over a map. Phones zoom with two fingers, so only the browser gets zoom buttons. */
export default function MapButtons({ camera, onFit, children }) {
  const count = Children.toArray(children).length + (onFit ? 1 : 0) + ZOOM_BUTTONS;
  useLayoutEffect(() => camera.keepClearOfButtons((height) => cornerOf(count, height)), [camera, count]);
  if (!canShowMap()) return null;
  return (
    <View style={styles.column}>
      {onFit && <IconButton variant="circled" icon="scan-outline" label="Fit all" onPress={onFit} />}
      {children}
      {ZOOM_BUTTONS > 0 && (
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
    ...EDGES,
    flexWrap: 'wrap-reverse',
    pointerEvents: 'box-none',
  },
});
