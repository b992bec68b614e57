import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeDifference, parseQuantity, typingError } from '../../../domain/proofs/quantities';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import { colors, space } from '../../constants/theme';
import Card from '../ui/Card';
import Chip, { ChipRow } from '../ui/Chip';
import Field from '../forms/Field';
import { FieldError } from '../forms/FieldFrame';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stretch from '../ui/Stretch';
import Text from '../ui/Text';

const USUAL_REASONS = {
  short: ['Damaged', 'Refused', 'Not loaded'],
  extra: ['Customer asked', 'Replacement'],
};

/** One stock line at the door. `entry` is what the driver changed of `{deliveredQty, reason}`, and what they `typed`. */
export default function QuantityLine({ line, entry = {}, error, onChange }) {
  const { deliveredQty = line.expectedQty, reason = '', typed } = entry;
  const unreadable = typingError(entry);
  const difference = deliveredQty - line.expectedQty;
  const differs = difference !== 0 && !unreadable;
  const { fontScale } = useWindowDimensions();
  const name = line.description || line.sku;

  function setQuantity(quantity, text) {
    const next = Math.min(quantity, PROOF_LIMITS.quantity);
    // A reason for a shortfall does not explain a surplus, or a full delivery.
    const sameWay = Math.sign(next - line.expectedQty) === Math.sign(difference);
    onChange({ deliveredQty: next, reason: sameWay ? reason : '', typed: text });
  }

  return (
    <Card color={differs ? colors.accent : undefined}>
      <Row wrap spread>
        <Stretch least={90} style={styles.name}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{`${line.expectedQty} expected`}</Text>
          {differs && (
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
            maxLength={13}
            aria-invalid={Boolean(unreadable)}
            value={typed ?? deliveredQty}
            onChange={(text) => setQuantity(parseQuantity(text).value ?? deliveredQty, text)}
            style={{ width: 28 + 10 * fontScale * Math.max(2, String(typed ?? deliveredQty).length) }}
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
      <FieldError error={unreadable} />
      {differs && (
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
