// What a kind's `input` can name as its `control`. Each gets the `field`, its `entry`, any `error`, and `onChange(entry)`.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { withOtherSign } from '../../../domain/numbers';
import { sizes, space } from '../../constants/theme';
import Field from '../forms/Field';
import { FieldError } from '../forms/FieldFrame';
import Scanner from '../scanning/Scanner';
import Button from '../ui/Button';
import Chip, { ChipRow } from '../ui/Chip';
import Row from '../ui/Row';
import Text from '../ui/Text';

function Options({ field, options, entry, error, onChange }) {
  return (
    <>
      <ChipRow label={field.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            wraps
            role="radio"
            label={label}
            selected={entry.entered === value}
            style={styles.option}
            onPress={() => onChange({ entered: entry.entered === value && !field.required ? null : value })}
          />
        ))}
      </ChipRow>
      <FieldError error={error} />
    </>
  );
}

function Typed({ field, entry, onChange, ...input }) {
  return (
    <Field
      hideLabel
      label={field.label}
      value={entry.entered}
      onChange={(entered) => onChange({ entered })}
      {...input}
    />
  );
}

const Words = (control) => <Typed multiline inputStyle={styles.words} {...control} />;

function Figure({ unit, range, ...control }) {
  const { field, entry, onChange } = control;
  return (
    <Row style={styles.beside}>
      <Typed
        inputMode="decimal"
        maxLength={24}
        placeholder={range ?? undefined}
        trailing={
          unit && (
            <Text variant="secondary" style={styles.unit}>
              {unit}
            </Text>
          )
        }
        style={styles.fill}
        {...control}
      />
      {/* An iPhone's number pad has no minus. */}
      <Button
        variant="quiet"
        title="±"
        style={styles.sign}
        aria-label={`Plus or minus: ${field.label}`}
        onPress={() => onChange({ entered: withOtherSign(entry.entered ?? '') })}
      />
    </Row>
  );
}

function Code({ onChange, ...control }) {
  const { field, entry } = control;
  const [scanning, setScanning] = useState(false);
  function take({ code, scanned }) {
    onChange({ entered: code, scanned });
    setScanning(false);
  }
  return (
    <Row wrap style={styles.beside}>
      <Typed
        placeholder="Scan or type"
        autoCapitalize="characters"
        autoCorrect={false}
        hint={entry.entered && (entry.scanned ? 'Scanned' : 'Typed')}
        style={styles.code}
        onChange={(typed) => onChange({ ...typed, scanned: false })}
        {...control}
      />
      <Button
        variant="secondary"
        icon="barcode-outline"
        title="Scan"
        aria-label={`Scan: ${field.label}`}
        onPress={() => setScanning(true)}
      />
      {scanning && <Scanner title={field.label} onCode={take} onClose={() => setScanning(false)} />}
    </Row>
  );
}

export const CONTROLS = { options: Options, text: Words, number: Figure, code: Code };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { alignItems: 'flex-start' },
  option: { minWidth: 72 },
  words: { minHeight: sizes.target },
  unit: { alignSelf: 'center', maxWidth: '40%', marginRight: space.md },
  sign: { minWidth: sizes.input },
  code: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
