/**
 * `items` in the places that `held` had. Each keeps its place and gets its newest content; one that has
 * left stays as `gone`, and newcomers wait. `moved` says whether letting go would change the order.
 */
export function inHeldOrder(held, items, newestOf) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const rows = held.map((item) => byId.get(item.id) ?? { ...(newestOf?.(item.id) ?? item), gone: true });
  const moved = items.length !== held.length || items.some((item, index) => item.id !== held[index].id);
  return { rows, moved };
}
