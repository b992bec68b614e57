import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';
import { listLayer } from '../../stores/layers';

// A browser's Modal hears Escape, but not Back: navigation/BackClosesLayers does that.
export default function Layer(props) {
  const close = useEffectEvent(() => props.onRequestClose?.());
  useEffect(() => listLayer(() => close()), []);
  return <Modal transparent {...props} />;
}
