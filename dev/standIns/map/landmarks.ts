/** Approximate geography around the sample account's scans, as [latitude, longitude] pairs. */

export type Outline = (readonly [number, number])[];

// prettier-ignore
export const RIVER: Outline = [
  [48.1, 3.5], [48.4, 2.95], [48.4, 2.72], [48.55, 2.66], [48.53, 2.52],
  [48.62, 2.47], [48.73, 2.44], [48.77, 2.41], [48.816, 2.412], [48.845, 2.368], [48.862, 2.33],
  [48.864, 2.298], [48.84, 2.268], [48.818, 2.24], [48.845, 2.218], [48.885, 2.245],
  [48.915, 2.32], [48.942, 2.342], [48.952, 2.29], [48.925, 2.22], [48.87, 2.15], [48.875, 2.1],
  [48.93, 2.14], [48.98, 2.17], [48.99, 2.07], [48.93, 2.02], [49.0, 1.9], [48.99, 1.72],
  [49.07, 1.65], [49.1, 1.45], [49.45, 1.08],
];

// prettier-ignore
export const MOTORWAYS: Outline[] = [
  [[48.9, 2.345], [48.901, 2.39], [48.875, 2.413], [48.835, 2.413], [48.814, 2.36],
    [48.824, 2.3], [48.838, 2.252], [48.872, 2.272], [48.897, 2.31], [48.9, 2.345]],
  [[48.9, 2.358], [48.93, 2.36], [48.94, 2.43], [48.985, 2.51], [49.04, 2.55], [49.3, 2.68], [50, 2.8]],
  [[48.865, 2.413], [48.88, 2.47], [48.94, 2.48], [48.985, 2.51]],
  [[48.816, 2.35], [48.76, 2.34], [48.69, 2.32], [48.55, 2.46], [47.9, 3.0]],
  [[48.828, 2.39], [48.82, 2.46], [48.84, 2.56], [48.83, 2.9], [49.2, 4]],
  [[48.847, 2.254], [48.84, 2.18], [48.84, 2.08], [48.95, 1.9], [49.3, 1]],
];

// prettier-ignore
export const AIRFIELDS: Outline[] = [
  [[49.026, 2.505], [49.032, 2.57], [49.02, 2.61], [48.99, 2.615], [48.985, 2.545], [49.005, 2.52]],
  [[48.738, 2.35], [48.742, 2.405], [48.72, 2.405], [48.713, 2.32]],
];

// prettier-ignore
export const RUNWAYS: Outline[] = [
  [[49.02, 2.515], [49.024, 2.57]], [[48.994, 2.553], [48.998, 2.608]], [[48.72, 2.33], [48.729, 2.39]],
];

export const PLACES = [
  { name: 'Paris', latitude: 48.868, longitude: 2.33, minimumZoom: 0, isCity: true },
  { name: 'Lisbon', latitude: 38.72, longitude: -9.14, minimumZoom: 0, isCity: true },
  { name: 'London', latitude: 51.51, longitude: -0.13, minimumZoom: 3, isCity: true },
  { name: 'Lyon', latitude: 45.76, longitude: 4.84, minimumZoom: 4, isCity: true },
  { name: 'Madrid', latitude: 40.42, longitude: -3.7, minimumZoom: 4, isCity: true },
  { name: 'New York', latitude: 40.71, longitude: -74.01, minimumZoom: 0, isCity: true },
  { name: 'Tokyo', latitude: 35.68, longitude: 139.69, minimumZoom: 0, isCity: true },
  { name: 'CDG Airport', latitude: 48.978, longitude: 2.57, minimumZoom: 9, isCity: false },
  { name: 'Orly', latitude: 48.748, longitude: 2.39, minimumZoom: 9, isCity: false },
  { name: 'Saint-Denis', latitude: 48.94, longitude: 2.385, minimumZoom: 9.5, isCity: false },
  { name: 'Argenteuil', latitude: 48.962, longitude: 2.245, minimumZoom: 9.5, isCity: false },
  { name: 'Montreuil', latitude: 48.858, longitude: 2.465, minimumZoom: 9.5, isCity: false },
  { name: 'Versailles', latitude: 48.8, longitude: 2.13, minimumZoom: 9.5, isCity: false },
];
