// A phone runs one copy of the app, so there is nobody to take turns with or to hear from.
export const exclusively = (_name, work) => work();
export const onStoredElsewhere = (_listener) => () => {};
