import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts } from '../../constants/theme';
import { useBasemap } from '../../services/basemap.service';
import MapNotice from './MapNotice';
import { WHOLE_WORLD } from './geometry';

export const canShowMap = () => true;

export default function MapSurface(props) {
  const { scene, label, embedded, draggablePin, onResize } = props;
  const element = useRef(null);
  const latest = useRef(props);
  const [map, setMap] = useState(null);
  const [mapFailed, setMapFailed] = useState(false);
  const [basemapFailed, setBasemapFailed] = useState(false);
  const basemap = useBasemap();

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let created;
    let gone = false;
    import('./leaflet/createMap').then(
      ({ createMap }) => {
        if (gone) return;
        created = createMap(element.current, {
          scene,
          embedded,
          view: WHOLE_WORLD,
          handlers: () => latest.current,
        });
        setMap(created);
        latest.current.onReady(created);
      },
      () => setMapFailed(true),
    );
    return () => {
      gone = true;
      created?.remove();
    };
  }, [scene, embedded]);

  useEffect(() => {
    if (!basemap || !map) return;
    if (basemap.bounds) {
      const [west, south, east, north] = basemap.bounds;
      latest.current.onHome([
        { lat: south, lng: west },
        { lat: north, lng: east },
      ]);
    }
    map.setBasemap(basemap, (worked) => setBasemapFailed(!worked)).catch(() => setBasemapFailed(true));
  }, [map, basemap]);

  useEffect(() => {
    map?.setDraggablePin(draggablePin);
  }, [map, draggablePin]);

  if (mapFailed)
    return <MapNotice title="The map could not load" hint="Reload the page when you are online." />;
  const footnote = basemapFailed ? 'The background map could not load' : basemap?.attribution;

  return (
    <View style={styles.surface} onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}>
      <div ref={element} role="application" aria-label={label} style={MAP_STYLE} />
      {Boolean(footnote) && <Text style={styles.footnote}>{footnote}</Text>}
    </View>
  );
}

const MAP_STYLE = { position: 'absolute', inset: 0, zIndex: 0, outlineOffset: -2 };

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0 },
  footnote: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderTopLeftRadius: 6,
    backgroundColor: colors.page,
    color: colors.label,
    fontFamily: fonts.medium,
    fontSize: 11,
  },
});
