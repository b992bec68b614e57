import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import { colors, radii } from '../../constants/theme';
import { PAD_ASPECT_RATIO } from '../../device/signature/ink';
import SignaturePad from '../../device/signature/SignaturePad';
import Button from '../ui/Button';
import Field from '../forms/Field';
import Pinned from '../ui/Pinned';
import Section from '../ui/Section';
import Text from '../ui/Text';

const PAD_WIDTH = { least: 280, most: 560 };
const HEADER_AND_FOOTER = 240;

/** `onTouching` tells the page to hold still while a finger is on the pad. */
export default function SignatureBox({
  padRef,
  required,
  strokes,
  signerName,
  errors,
  onChange,
  onTouching,
}) {
  const [opened, setOpened] = useState(required || strokes.length > 0 || Boolean(signerName));
  const [width, setWidth] = useState(0);
  // On a phone held sideways the whole pad must still be in view.
  const fitting = (useWindowDimensions().height - HEADER_AND_FOOTER) * PAD_ASPECT_RATIO;
  const maxWidth = Math.min(PAD_WIDTH.most, Math.max(PAD_WIDTH.least, fitting));

  if (!opened && !required) {
    return (
      <Button
        variant="secondary"
        icon="create-outline"
        title="Add a signature"
        onPress={() => setOpened(true)}
      />
    );
  }

  function clear() {
    padRef.current.clear();
    onChange({ strokes: [] });
  }

  return (
    <Section
      title="Signature"
      hint={required ? 'Required for this task' : 'Optional'}
      trailing={
        <Button
          compact
          variant="link"
          title="Clear"
          aria-label="Clear signature"
          disabled={strokes.length === 0}
          onPress={clear}
        />
      }
    >
      <View
        role="img"
        aria-label="Signature pad"
        style={[styles.pad, { maxWidth }, errors.signatureKey && styles.lacking]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        onTouchStart={() => onTouching(true)}
        onTouchEnd={() => onTouching(false)}
        onTouchCancel={() => onTouching(false)}
      >
        {width > 0 && (
          <SignaturePad
            ref={padRef}
            width={width}
            strokes={strokes}
            onChange={(drawn) => onChange({ strokes: drawn })}
          />
        )}
        {/* The error lies on the pad: a line that came and went would move the pad between two strokes. */}
        <Pinned style={styles.guide}>
          <Text variant="caption" color={errors.signatureKey ? colors.dangerFill : colors.controlBorder}>
            {errors.signatureKey ?? 'Sign above the line'}
          </Text>
        </Pinned>
      </View>
      <Field
        label="Signer’s name"
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={PROOF_LIMITS.signerName}
        value={signerName}
        error={errors.signerName}
        onChange={(text) => onChange({ signerName: text })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    aspectRatio: PAD_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  lacking: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.danger },
  guide: {
    position: 'absolute',
    left: '6%',
    right: '6%',
    bottom: '6%',
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopColor: colors.secondary,
    pointerEvents: 'none',
  },
});
