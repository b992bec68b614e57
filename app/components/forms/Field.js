import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, space, type } from '../../constants/theme';
import FieldFrame from './FieldFrame';
import { deskSizes } from '../ui/deskSizes';
import IconButton from '../ui/IconButton';
import { usePinnedGrowth } from '../ui/Pinned';

/** `onChange` gets the text. Other props go to the TextInput. */
export default function Field({
  label,
  hideLabel,
  icon,
  hint,
  error,
  trailing,
  dense,
  style,
  inputStyle,
  inputRef,
  value,
  secret,
  onChange,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const reveal = secret && (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={revealed ? 'Hide what is typed' : 'Show what is typed'}
      color={colors.label}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <FieldFrame
      {...{ label, hideLabel, icon, hint, error, focused, dense, style }}
      trailing={trailing ?? reveal}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.label}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={usePinnedGrowth()}
        keyboardAppearance="dark"
        {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        style={[styles.input, dense && styles.dense, input.multiline && styles.multiline, inputStyle]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    // The frame's amber edge shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  dense: { minHeight: deskSizes.control, paddingHorizontal: space.sm, fontSize: deskSizes.typed },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
