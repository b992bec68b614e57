import { Accuracy } from 'expo-location';

// "30 s or 200 m" is no option of the system's, so it reports often and the sampler decides.
export const PRECISE = { accuracy: Accuracy.High, distanceInterval: 0, timeInterval: 5000 };
export const THRIFTY = { accuracy: Accuracy.Balanced, distanceInterval: 50, timeInterval: 15_000 };
