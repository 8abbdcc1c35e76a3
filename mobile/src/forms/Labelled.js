import { Column } from '../components/layout';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';

/** A control with its label above and, below, its error or else its hints. */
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
        [hint]
          .flat()
          .filter(Boolean)
          .map((line, index) => (
            <Text key={line} kind="small" tone={hintTone} style={index > 0 && { marginTop: -4 }}>
              {line}
            </Text>
          ))
      )}
    </Column>
  );
}
