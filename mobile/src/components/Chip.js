import { colour, corner, outlined, TARGET } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** One of a few choices, or with `opensMenu` the way to many. Its target is taller than it looks. */
export function Chip({ label, isChosen, opensMenu, isPlain, onPress }) {
  const tone = isChosen ? 'paper' : 'secondary';
  return (
    <Tap
      {...(!opensMenu && { role: 'radio', 'aria-checked': isChosen })}
      label={label}
      onPress={onPress}
      style={{ minHeight: TARGET, justifyContent: 'center' }}
    >
      <Row
        gap={4}
        style={[
          {
            ...outlined,
            borderRadius: isPlain ? corner.control : corner.badge,
            minHeight: isPlain ? 38 : 32,
            minWidth: TARGET,
            maxWidth: 260,
            paddingHorizontal: 12,
            justifyContent: 'center',
          },
          isPlain && { borderColor: colour.edge },
          isChosen && { backgroundColor: colour.ink, borderColor: colour.ink },
        ]}
      >
        <Text kind={isPlain ? 'strong' : 'badge'} tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {opensMenu && <Icon name="chevron-down" size={12} tone={tone} />}
      </Row>
    </Tap>
  );
}
