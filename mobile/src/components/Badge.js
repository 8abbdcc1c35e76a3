import { View } from 'react-native';
import { useWording } from '../i18n/wording';
import { STATUS_TONES } from '../statusTones';
import { corner, tones } from '../theme';
import { Row } from './layout';
import { Text } from './Text';

export const Dot = ({ colour, size = 8 }) => (
  <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colour }} />
);

export const Badge = ({ tone, label }) => (
  <Row style={{ flexShrink: 1, maxWidth: '100%' }}>
    <Row
      gap={6}
      style={{
        flexShrink: 1,
        paddingHorizontal: 7,
        paddingVertical: 2,
        borderWidth: 1,
        borderRadius: corner.badge,
        borderColor: `${tones[tone].solid}80`,
        backgroundColor: tones[tone].fill,
      }}
    >
      <Dot size={6} colour={tones[tone].solid} />
      <Text kind="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  </Row>
);

export function Status({ of: group, value }) {
  const { t } = useWording();
  return <Badge tone={STATUS_TONES[group][value]} label={t(`${group}.${value}`)} />;
}
