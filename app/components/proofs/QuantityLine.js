import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeDifference } from '../../../domain/proofs/quantities';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import { colors, space } from '../../constants/theme';
import Card from '../ui/Card';
import Chip, { ChipRow } from '../ui/Chip';
import Field from '../forms/Field';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stretch from '../ui/Stretch';
import Text from '../ui/Text';

const USUAL_REASONS = {
  short: ['Damaged', 'Refused', 'Not loaded'],
  extra: ['Customer asked', 'Replacement'],
};

/** One stock line at the door. `entry` is what the driver changed of `{deliveredQty, reason}`. */
export default function QuantityLine({ line, entry = {}, error, onChange }) {
  const { deliveredQty = line.expectedQty, reason = '' } = entry;
  const difference = deliveredQty - line.expectedQty;
  const { fontScale } = useWindowDimensions();
  const name = line.description || line.sku;

  function setQuantity(quantity) {
    const next = Math.min(quantity, PROOF_LIMITS.quantity);
    // A reason for a shortfall does not explain a surplus, or a full delivery.
    const sameWay = Math.sign(next - line.expectedQty) === Math.sign(difference);
    onChange({ deliveredQty: next, reason: sameWay ? reason : '' });
  }

  return (
    <Card color={difference ? colors.accent : undefined}>
      <Row wrap spread>
        <Stretch least={90} style={styles.name}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{`${line.expectedQty} expected`}</Text>
          {difference !== 0 && (
            <Text variant="caption" color={colors.accent}>
              {describeDifference(difference)}
            </Text>
          )}
        </Stretch>
        <Row gap={2}>
          <IconButton
            variant="circled"
            icon="remove"
            label={`One less ${name}`}
            disabled={deliveredQty === 0}
            onPress={() => setQuantity(deliveredQty - 1)}
          />
          <Field
            hideLabel
            label={`Delivered: ${name}`}
            inputMode="numeric"
            selectTextOnFocus
            value={deliveredQty}
            onChange={(text) => setQuantity(Number(text.replace(/\D/g, '')))}
            style={{ width: 28 + 10 * fontScale * Math.max(2, String(deliveredQty).length) }}
            inputStyle={styles.quantity}
          />
          <IconButton
            variant="circled"
            icon="add"
            label={`One more ${name}`}
            onPress={() => setQuantity(deliveredQty + 1)}
          />
        </Row>
      </Row>
      {difference !== 0 && (
        <View style={styles.reason}>
          <ChipRow label="Usual reasons">
            {USUAL_REASONS[difference < 0 ? 'short' : 'extra'].map((usual) => (
              <Chip
                key={usual}
                label={usual}
                selected={reason === usual}
                onPress={() => onChange({ deliveredQty, reason: reason === usual ? '' : usual })}
              />
            ))}
          </ChipRow>
          <Field
            hideLabel
            label={`Reason: ${name}`}
            placeholder="Other reason"
            maxLength={PROOF_LIMITS.reason}
            value={reason}
            error={error}
            onChange={(text) => onChange({ deliveredQty, reason: text })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { gap: 2 },
  quantity: { textAlign: 'center', paddingHorizontal: 0 },
  reason: { gap: space.xs },
});
