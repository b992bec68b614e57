import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** Each `{latitude, longitude}` that the map was told to centre on. */
export const cameraMoves = [];
export const resetDouble = () => cameraMoves.splice(0);

export default function MapView({ ref, onMapReady, ...props }) {
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.googleMaps?.android) {
    throw new Error('API key not found');
  }
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => cameraMoves.push(region),
    animateCamera: ({ center }) => cameraMoves.push(center),
  }));
  const ready = useEffectEvent(onMapReady);
  useEffect(() => {
    ready();
  }, []);
  return <View testID="map" {...props} />;
}

export const Marker = (props) => <View testID="marker" {...props} />;
export const Polyline = (props) => <View testID="line" {...props} />;
export const Circle = (props) => <View testID="circle" {...props} />;
