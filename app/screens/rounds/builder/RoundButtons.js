import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isOpenStop } from '../../../../domain/rounds/stops.js';
import Button from '../../../components/ui/Button';
import Row from '../../../components/ui/Row';
import { goTo } from '../../../services/navigation.service';
import useRoundActions from './useRoundActions';

export default function RoundButtons({ round, onChangeDriver }) {
  const actions = useRoundActions();
  const { state, stops, driven, driverId } = round;
  const look = { dense: true, variant: 'quiet', style: styles.button };
  const [ordering, setOrdering] = useState(false);

  async function putInBestOrder() {
    setOrdering(true);
    await actions.putInBestOrder(round);
    setOrdering(false);
  }

  return (
    <Row wrap gap={6}>
      {driven.filter((stop) => stop.movable).length > 1 && (
        <Button
          {...look}
          icon="flash-outline"
          title="Best order"
          loading={ordering}
          onPress={putInBestOrder}
        />
      )}
      {(state === 'draft' || stops.some(isOpenStop)) && (
        <Button
          {...look}
          icon="swap-horizontal"
          title={state === 'draft' ? 'Change driver' : 'Hand over'}
          onPress={onChangeDriver}
        />
      )}
      {state === 'sent' && (
        <Button
          {...look}
          icon="chatbubble-outline"
          title="Message"
          onPress={() => goTo('Thread', { driverId })}
        />
      )}
      {(state === 'draft' || stops.length === 0) && (
        <Button {...look} icon="trash-outline" title="Delete" onPress={() => actions.discard(round)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
