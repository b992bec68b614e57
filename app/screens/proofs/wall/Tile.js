import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFailure } from '../../../../domain/proofs/outcomes';
import RemoteImage from '../../../components/media/RemoteImage';
import TickBox from '../../../components/table/TickBox';
import Icon from '../../../components/ui/Icon';
import Pill from '../../../components/ui/Pill';
import Pinned from '../../../components/ui/Pinned';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { momentWords } from '../../../components/ui/words';
import { colors, radii, space, statusLooks } from '../../../constants/theme';
import ToneLine from '../../tracking/board/ToneLine';
import { marksOf } from './outcomeWords';

function Tile({ outcome, ticked, current, onOpen, onTick }) {
  const { customerName, driverName, capturedAt, photos, checkedAt } = outcome;
  return (
    <View
      style={[
        styles.tile,
        isFailure(outcome) && styles.failed,
        current && styles.current,
        ticked && styles.ticked,
      ]}
    >
      <Touchable style={styles.face} onPress={() => onOpen(outcome)}>
        <View aria-hidden style={styles.photo}>
          {photos.length > 0 ? (
            <RemoteImage thumb mediaKey={photos[0].key} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="image-outline" size={32} color={colors.controlBorder} />
          )}
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {customerName}
          </Text>
          <Row gap={space.xs}>
            <Text variant="caption" numberOfLines={1} style={styles.fill}>
              {`${momentWords(capturedAt)} · ${driverName}`}
            </Text>
            {photos.length > 1 && (
              <>
                <Text variant="caption">{photos.length}</Text>
                <Icon name="images-outline" size={13} color={colors.label} label="photos" />
              </>
            )}
          </Row>
          {marksOf(outcome).map((mark) => (
            <ToneLine key={mark.text} {...mark} />
          ))}
        </View>
        {checkedAt && (
          <Pinned as={Pill} tone="success" icon="checkmark" label="Checked" style={styles.check} />
        )}
      </Touchable>
      <View style={styles.tick}>
        <View style={styles.tickGround} />
        <TickBox
          label={`Tick ${customerName}`}
          checked={ticked}
          onPress={(event) => onTick(outcome, event)}
        />
      </View>
    </View>
  );
}

export default memo(Tile);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  failed: { borderColor: statusLooks.failed.color },
  current: { backgroundColor: colors.panel },
  ticked: { borderColor: colors.accent },
  face: { flexGrow: 1, outlineOffset: -2 },
  photo: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
  },
  check: {
    position: 'absolute',
    top: 11,
    right: 6,
    paddingHorizontal: space.sm,
    backgroundColor: colors.input,
  },
  words: { gap: 2, paddingHorizontal: 10, paddingVertical: space.sm },
  tick: { position: 'absolute', top: -1, left: -4 },
  tickGround: {
    position: 'absolute',
    top: 12,
    left: 12,
    width: 24,
    height: 24,
    borderRadius: 6,
    backgroundColor: colors.scrim,
  },
});
