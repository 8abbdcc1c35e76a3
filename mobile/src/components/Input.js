import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colour, fill, lettering, outlined, tones } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export const inputBox = (isInvalid, isFocused) => [
  styles.box,
  isFocused && styles.focused,
  isInvalid && styles.invalid,
];

export function Input({ label, icon, unit, isInvalid, onBlur, style, children, ...props }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Row gap={8} style={inputBox(isInvalid, isFocused)}>
      {icon && <Icon name={icon} tone="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colour.muted}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {Boolean(unit) && (
        <Text kind="code" style={{ flexShrink: 0 }}>
          {unit}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { ...outlined, borderColor: colour.edge, minHeight: 46, paddingHorizontal: 12 },
  focused: { borderColor: colour.ink },
  invalid: { borderColor: tones.red.text },
  input: { ...lettering.input, ...fill, minHeight: 44, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 84, paddingVertical: 11, textAlignVertical: 'top' },
});
