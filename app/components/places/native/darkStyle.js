import { palette } from '../../../../domain/places/palette.js';

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
const hide = (featureType, elementType) => ({ featureType, elementType, stylers: [{ visibility: 'off' }] });

/** Google's map in the colours of the browser's. */
export const darkStyle = [
  paint('all', 'geometry', palette.land),
  paint('all', 'labels.text.fill', palette.name),
  paint('all', 'labels.text.stroke', palette.land),
  hide('all', 'labels.icon'),
  hide('poi', 'labels'),
  paint('poi.park', 'geometry', palette.park),
  paint('administrative', 'geometry.stroke', palette.border),
  paint('road', 'geometry.fill', palette.street),
  paint('road', 'geometry.stroke', palette.streetEdge),
  paint('road.highway', 'geometry.fill', palette.border),
  paint('water', 'geometry', palette.water),
];
