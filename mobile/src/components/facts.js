import { Column, Row } from './layout';
import { Text } from './Text';

/** Labelled figures side by side, as `[label, value, tone]`. They wrap rather than cut a long figure. */
export const Facts = ({ facts }) => (
  <Row wrap align="flex-start" gap={12}>
    {facts.filter(Boolean).map(([label, value, tone]) => (
      <Column key={label} gap={2} style={{ flexGrow: 1, minWidth: '22%', maxWidth: '100%' }}>
        <Text kind="label" style={{ letterSpacing: 0.6 }}>
          {label}
        </Text>
        <Text kind="strong" tone={tone}>
          {value}
        </Text>
      </Column>
    ))}
  </Row>
);

/** A label with its value on the right, and a note under the value. */
export const ValueRow = ({ label, value, note, tone, noteTone, kind = 'strong' }) => (
  <Row spread wrap align="flex-start" style={{ paddingVertical: 10, rowGap: 0 }}>
    <Text tone="secondary">{label}</Text>
    <Column gap={0} style={{ flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' }}>
      <Text kind={kind} tone={tone} align="right">
        {value}
      </Text>
      {Boolean(note) && (
        <Text kind="small" tone={noteTone ?? 'muted'} align="right">
          {note}
        </Text>
      )}
    </Column>
  </Row>
);

/** A name with a line under it. */
export const Pair = ({ title, detail, kind = 'strong', align, tone, detailTone, grow }) => (
  <Column gap={0} grow={grow} style={{ flexShrink: 1, maxWidth: '100%' }}>
    <Text kind={kind} tone={tone} align={align}>
      {title}
    </Text>
    {Boolean(detail) && (
      <Text kind="small" tone={detailTone} align={align}>
        {detail}
      </Text>
    )}
  </Column>
);

export const Headline = ({ figure, caption }) => (
  <Column gap={0}>
    <Figure>{figure}</Figure>
    <Text tone="secondary">{caption}</Text>
  </Column>
);

/** A headline figure, which steps down in size as it gets longer so that it stays on one line. */
export function Figure({ children, tone, fits = 16 }) {
  const { length } = String(children);
  const kind = length <= fits ? 'figure' : length <= fits * 1.2 ? 'title' : 'heading';
  return (
    <Text kind={kind} tone={tone}>
      {children}
    </Text>
  );
}
