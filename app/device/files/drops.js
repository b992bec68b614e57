/** Only a browser has files dropped or pasted on its page. */
export const watchDrops = () => () => {};
