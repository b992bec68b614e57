/** The basemap stays in muted navy, so that the status colours on it stand out. */
export const palette = {
  land: '#10161C',
  water: '#0A2B45',
  park: '#12291F',
  grid: 'rgba(255, 255, 255, 0.06)',
  border: '#3A4A58',
  street: '#313F4C',
  streetEdge: '#0A0E12',
  name: '#C6D2DC',
  routeAhead: '#B4C1CC',
  ink: '#000',
  paper: '#FFF',
  cluster: '#1A1A1A',
};

/** The imported map. A road is lighter the more it matters, and none takes a status colour. */
export const streetPalette = {
  ground: { built: '#141B23', wood: '#10201B', green: '#13261E', paved: '#19222B' },
  building: '#1E2832',
  wall: '#2A3642',
  roads: {
    path: '#35434F',
    lane: '#2B3642',
    street: '#323F4C',
    tertiary: '#3A4856',
    secondary: '#425262',
    primary: '#4B5C6E',
    motorway: '#62645F',
  },
  railway: '#4A525C',
  arrow: '#8FA0AF',
  names: {
    town: '#E8EEF3',
    district: '#9FB0BF',
    street: '#D9E2EA',
    door: '#B4C1CC',
    business: '#A89F8A',
    water: '#6FA3CC',
  },
};
