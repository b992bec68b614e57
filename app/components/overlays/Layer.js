import { Modal } from 'react-native';

/** A window of its own over the whole app, and over earlier layers. Back and Escape call `onRequestClose`. */
export default function Layer(props) {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}
