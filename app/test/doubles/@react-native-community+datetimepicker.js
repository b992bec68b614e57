// Tests choose a date with fireEvent(field, 'valueChange', date), so the system's picker never has to open.
export { View as default } from 'react-native';

export const DateTimePickerAndroid = { open() {} };
