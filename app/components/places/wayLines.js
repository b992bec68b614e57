/** A scene's lines from a driver's marker to a pin: the `road` if one is known, and dots wherever it is not. */
export function wayLines(driverId, pin, road) {
  const dots = { color: pin.color, dashed: true };
  if (!road) return [{ ...dots, id: 'direct', points: [pin], fromDriverId: driverId }];
  return [
    { ...dots, id: 'to the road', points: [road.points[0]], fromDriverId: driverId },
    { id: 'road', color: pin.color, points: road.points },
    { ...dots, id: 'to the door', points: [road.points.at(-1), pin] },
  ];
}
