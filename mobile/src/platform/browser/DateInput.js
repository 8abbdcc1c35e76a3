import dayjs from 'dayjs';
import { useState } from 'react';
import { lettering } from '../../theme';

const STYLE = {
  ...lettering.input,
  flex: 1,
  minWidth: 0,
  height: 44,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};

export function DateInput({ label, withTime, value, onChange }) {
  // A year passes through 0002 and 0020 as it is typed, so the input keeps its own text until it is whole.
  const [typed, setTyped] = useState({ text: '', value: null });
  const written = value && withTime ? dayjs(value).format('YYYY-MM-DDTHH:mm') : (value ?? '');

  function change({ target: { value: text } }) {
    const understood = /^[1-9]/.test(text) ? (withTime ? dayjs(text).toISOString() : text) : null;
    setTyped({ text, value: understood });
    onChange(understood);
  }
  return (
    <input
      aria-label={label}
      type={withTime ? 'datetime-local' : 'date'}
      max={withTime ? '2199-12-31T23:59' : '2199-12-31'}
      value={typed.value === value ? typed.text : written}
      onChange={change}
      style={STYLE}
    />
  );
}
