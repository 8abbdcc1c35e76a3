import { createContext, useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Grid } from '../components/layout';
import { useWording } from '../i18n/wording';

export const FormShellContext = createContext(null);

/** Binds a control to the form. Its label is the wording of the field's name unless one is given. */
export function useField({ name, label, optional, hint, hintTone }) {
  const { t } = useWording();
  const { shownFields, onEnter } = useContext(FormShellContext);
  const { field, fieldState } = useController({ name });

  useEffect(() => {
    shownFields.add(name);
    return () => shownFields.delete(name);
  }, [shownFields, name]);

  const error = fieldState.error && (fieldState.error.message ?? t('invalid.notValid'));
  return {
    ...field,
    onEnter,
    isInvalid: Boolean(error),
    frame: { label: label ?? t(`field.${name.split('.').at(-1)}`), optional, hint, hintTone, error },
  };
}

/** Two fields beside each other where there is room. */
export function FieldPair({ children }) {
  const { width } = useWindowDimensions();
  return (
    <Grid columns={width < 560 ? 1 : 2} gap={16}>
      {children}
    </Grid>
  );
}
