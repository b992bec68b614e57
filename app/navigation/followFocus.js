/** A phone's screen reader moves to each new screen by itself. */
export function followFocus() {}
