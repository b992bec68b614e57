import codec from '@googlemaps/polyline-codec';
import { pointsOf } from '../../../domain/places/lines.js';

/** Valhalla's encoded line, as `{lat, lng}` points. */
export const readShape = (shape) => pointsOf(codec.decode(shape, 6));
