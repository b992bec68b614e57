/** Calls `work(item)` for each item of an iterator, sync or async, `count` at a time. */
export function inLanes(iterator, count, work) {
  async function lane() {
    for await (const item of iterator) await work(item);
  }
  return Promise.all(Array.from({ length: count }, lane));
}
