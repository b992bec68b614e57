import { radio } from '../radio';

export default {
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: radio.online });
    return radio.onChange((isConnected) => listener({ isConnected }));
  },
};
