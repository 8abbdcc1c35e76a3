import { corner, tones } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

const ICONS = { red: 'alert-circle-outline', amber: 'warning-outline', green: 'checkmark-circle-outline' };

export const Notice = ({
  tone = 'grey',
  icon = ICONS[tone] ?? 'information-circle-outline',
  text,
  children,
}) => (
  <Row
    gap={8}
    align="flex-start"
    style={{
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: corner.control,
      backgroundColor: tones[tone].fill,
    }}
  >
    <Icon name={icon} tone={tone} size={17} />
    <Column grow gap={4}>
      {[text].flat().map((line) => (
        <Text key={line} kind="smallStrong" tone={tone}>
          {line}
        </Text>
      ))}
      {children}
    </Column>
  </Row>
);
