// What a thumb does, each once its target is on screen.
import { fireEvent, screen } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
/** For a Select or a DateTimeField. */
export const choose = async (label, value) =>
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
/** A tap with its own `timestamp`, and at one spot unless `pageY` says otherwise. */
export const touch = async (name, touched, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }), {
    nativeEvent: { pageX: 300, pageY: 800, ...touched },
  });
