import { View } from 'react-native';
import { colour, tones } from '../theme';
import { Dot } from './Badge';
import { Column, Row } from './layout';
import { Text } from './Text';

const track = (height) => ({
  height,
  borderRadius: Math.min(height / 2, 4),
  backgroundColor: colour.well,
  overflow: 'hidden',
});

/** A share of a whole. The bar stops when full; the figure beside it does not. */
export const Bar = ({ share, tone = 'navy', height = 6 }) => (
  <View aria-hidden style={track(height)}>
    <View
      style={{
        height,
        width: `${Math.min(Math.max(share ?? 0, 0), 1) * 100}%`,
        backgroundColor: tones[tone].solid,
      }}
    />
  </View>
);

export const LabelledBar = ({ label, figure, ...bar }) => (
  <Column gap={6}>
    <Row spread gap={8} align="flex-end">
      <Text kind="small">{label}</Text>
      <Text kind="smallStrong" style={{ flexShrink: 0 }}>
        {figure}
      </Text>
    </Row>
    <Bar {...bar} />
  </Column>
);

/** One bar split into `{ value, colour }` parts. */
export function SplitBar({ parts, height = 12 }) {
  const whole = parts.reduce((total, { value }) => total + Number(value), 0);
  return (
    <Row aria-hidden gap={2} style={[track(height), whole > 0 && { backgroundColor: 'transparent' }]}>
      {parts.map(
        (part, index) =>
          part.value > 0 && (
            <View
              key={index}
              style={{
                height,
                minWidth: 3,
                flexGrow: (1000 * part.value) / whole,
                backgroundColor: part.colour,
              }}
            />
          ),
      )}
    </Row>
  );
}

export const LegendRow = ({ colour: dot, label, value, note }) => (
  <Row gap={8} wrap style={{ rowGap: 0 }}>
    <Row gap={8} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 'auto' }}>
      <Dot colour={dot} />
      <Text tone="secondary">{label}</Text>
    </Row>
    <Row gap={8} style={{ marginLeft: 'auto', flexShrink: 1 }}>
      <Text kind="digits">{value}</Text>
      {note && (
        <Text kind="code" align="right" style={{ minWidth: 52 }}>
          {note}
        </Text>
      )}
    </Row>
  </Row>
);
