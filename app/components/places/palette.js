/** The basemap stays in muted navy, so that the status colours on it stand out. */
export const palette = {
  land: '#10161C',
  water: '#06243A',
  park: '#12291F',
  grid: 'rgba(255, 255, 255, 0.06)',
  border: '#3A4A58',
  street: '#313F4C',
  streetEdge: '#0A0E12',
  name: '#A9B8C4',
  routeAhead: '#7C8B99',
  ink: '#000',
  paper: '#FFF',
  cluster: '#1A1A1A',
};
