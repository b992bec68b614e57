// A phone app has no address bar.
export const readFragment = () => '';
export const onFragmentChange = (_listener) => () => {};
export function clearFragment() {}
