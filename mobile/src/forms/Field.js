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

/** For a control that cannot take the keyboard's focus on a phone: a failed save scrolls to it instead. */
export function useTappedField(props) {
  const { scroller } = useContext(FormShellContext);
  const field = useField(props);
  const reveal = (view) =>
    view.measureLayout(scroller.current.getInnerViewRef(), (_x, y) =>
      scroller.current.scrollTo({ y: y - 16 }),
    );
  return {
    ...field,
    frame: { ...field.frame, ref: (view) => void (view && field.ref({ focus: () => reveal(view) })) },
  };
}

/** Two fields beside each other where there is room. */
export function FieldPair({ isShort, children }) {
  const { width } = useWindowDimensions();
  return (
    <Grid columns={width < (isShort ? 375 : 560) ? 1 : 2} gap={isShort ? 8 : 16}>
      {children}
    </Grid>
  );
}
