import { Column } from '../components/layout';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';

/** A control with its label above and, below, its error or else its hint. */
export function Labelled({ ref, label, optional, error, hint, hintTone = 'muted', children }) {
  const { t } = useWording();
  return (
    <Column ref={ref} gap={6}>
      <Text kind="smallStrong" tone="secondary">
        {label}
        {optional && <Text kind="small" tone="muted">{`  ${t('form.optional')}`}</Text>}
      </Text>
      {children}
      {error ? (
        <Text role="alert" kind="smallStrong" tone="red">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text kind="small" tone={hintTone}>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
