import { centred, colour, corner, outlined, TARGET } from '../theme';
import { Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** Switches between the lists of one area. */
export const Segments = ({ options, chosen, onChoose }) => (
  <Row
    role="tablist"
    gap={0}
    align="stretch"
    style={{ maxWidth: 480, marginBottom: 6, borderRadius: corner.control, backgroundColor: colour.rule }}
  >
    {options.map(({ value, label }) => (
      <Tap
        key={value}
        role="tab"
        aria-selected={value === chosen}
        onPress={() => onChoose(value)}
        style={[
          { flex: 1, minHeight: TARGET, paddingHorizontal: 4, ...centred },
          value === chosen && { ...outlined, borderColor: colour.ink },
        ]}
      >
        <Text kind="strong" tone={value === chosen ? 'ink' : 'secondary'} align="center">
          {label}
        </Text>
      </Tap>
    ))}
  </Row>
);
