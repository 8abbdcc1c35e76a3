import { readCoordinate } from '@outturn/domain/geo/coordinates';
import { readNumber } from '@outturn/domain/numbers/read';
import { writeNumber } from '@outturn/domain/numbers/write';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Input } from '../components/Input';
import { deviceSeparators } from '../i18n/device';
import { useWording } from '../i18n/wording';
import { useField } from './Field';
import { Labelled } from './Labelled';

const SIGNED_KEYBOARD = Platform.select({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: {},
});

// On a phone the same key is how people put the keyboard away.
const SAVES_ON_ENTER = Platform.OS === 'web';

function BoundInput({ field: { frame, ref, onBlur, onEnter, isInvalid }, hint = frame.hint, ...input }) {
  return (
    <Labelled {...frame} hint={hint}>
      <Input
        ref={ref}
        label={frame.label}
        isInvalid={isInvalid}
        onBlur={onBlur}
        onSubmitEditing={SAVES_ON_ENTER && !input.multiline ? onEnter : undefined}
        {...input}
      />
    </Labelled>
  );
}

export function TextField({ name, label, optional, hint, hintTone, ...input }) {
  const field = useField({ name, label, optional, hint, hintTone });
  return (
    <BoundInput
      field={field}
      value={field.value ?? ''}
      onChangeText={(text) => field.onChange(text.trim() ? text : null)}
      {...input}
    />
  );
}

export const CodeField = (props) => <TextField autoCapitalize="characters" autoCorrect={false} {...props} />;

/** Every reason is kept where the customer can read it, and the field says so. */
export function ReasonField(props) {
  const { t } = useWording();
  return <TextField name="reason" multiline hint={t('form.customerReads')} {...props} />;
}

/**
 * Text that stands for a value. `read` gives `{ value }` or `{ problem }`, `write` turns a value back into
 * text, and `echo` words what was understood.
 */
export function ReadField({
  name,
  label,
  optional,
  hint,
  hintTone,
  read,
  write,
  echo,
  empty = null,
  ...input
}) {
  const { problemText } = useWording();
  const field = useField({ name, label, optional, hint, hintTone });
  const [typed, setTyped] = useState(null);
  const { value = null } = field;
  const isTyped = typed !== null && JSON.stringify(typed.value) === JSON.stringify(value);

  function onChangeText(text) {
    const result = text.trim() ? read(text.trim()) : { value: empty };
    const understood = result.problem ? { ...result, text } : result.value;
    setTyped({ text, value: understood });
    field.onChange(understood);
  }

  const understanding =
    isTyped && value !== null && (value.problem ? problemText(value.problem) : echo(value));
  const text = isTyped ? typed.text : value === null ? '' : (value.text ?? write(value));
  return (
    <BoundInput
      field={field}
      value={text}
      onChangeText={onChangeText}
      hint={[understanding, hint]}
      autoCorrect={false}
      autoComplete="off"
      {...input}
    />
  );
}

/** A figure in a `unit`, or an amount in a `currency`, read with the device's separators. */
export function NumberField({ unit, currency, isSigned, ...props }) {
  const { t, format } = useWording();
  const separators = deviceSeparators();
  const spell = (value) =>
    currency ? format.money(value, currency) : format.quantity(value, unit ?? '').trim();
  return (
    <ReadField
      read={(text) => readNumber(text, separators)}
      write={(value) => writeNumber(value, separators)}
      echo={(value) => t('form.readAs', { value: spell(value) })}
      unit={currency ?? unit}
      {...(isSigned ? SIGNED_KEYBOARD : { inputMode: 'decimal' })}
      {...props}
    />
  );
}

export function CoordinateField({ name }) {
  const { t, format } = useWording();
  return (
    <ReadField
      name={name}
      hint={t('form.coordinateHint', { example: name === 'lat' ? "25°10.5'N" : "56°22.2'E" })}
      read={(text) => readCoordinate(text, name)}
      write={String}
      echo={(value) => t('form.readAs', { value: `${format.number(value)}°` })}
      autoCapitalize="characters"
    />
  );
}
