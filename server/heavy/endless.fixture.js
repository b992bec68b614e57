export default function work({ begun, hoard }) {
  while (begun) Atomics.store(begun, 0, 1);
  while (hoard) hoard.push(new Array(1000).fill(0.5));
  return 'done';
}
