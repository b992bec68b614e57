import { Platform, StyleSheet } from 'react-native';
import { parseAmount } from '../../../domain/money';
import FormField from '../forms/FormField';
import Row from '../ui/Row';
import Stretch from '../ui/Stretch';

// A phone's decimal keypad has no minus sign, and a cost may be a discount.
const SIGNED_KEYPAD = Platform.select({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: { inputMode: 'decimal' },
});

/** Typed fields as a cost line, with `error` in place of `amountMinor` if the amount cannot be read. */
export function readCost({ amount, currency, ...line }) {
  const code = currency.trim().toUpperCase();
  return { ...line, currency: code, ...parseAmount(amount, code) };
}

/** The fields of one cost. In a `list`, `row` says which and `title` tells them apart when spoken. */
export default function CostFields({ control, list, row, title, currencyFixed }) {
  const field = (name, label) => ({
    control,
    label,
    name: list ? `${list}.${row}.${name}` : name,
    'aria-label': title ? `${title} ${label.toLowerCase()}` : label,
  });
  return (
    <>
      <FormField {...field('label', 'Label')} placeholder="Parking, toll" />
      <Row wrap style={styles.money}>
        <Stretch style={styles.amount}>
          <FormField {...field('amount', 'Amount')} {...SIGNED_KEYPAD} />
        </Stretch>
        <Stretch least={80}>
          <FormField
            {...field('currency', 'Currency')}
            affects={list ?? 'amount'}
            placeholder="EUR"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
            editable={!currencyFixed}
          />
        </Stretch>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  money: { alignItems: 'flex-start' },
  amount: { flexGrow: 2 },
});
