import Svg, { Circle, Path } from 'react-native-svg';
import { inkOf } from '../theme';
import { Row } from './layout';
import { Text } from './Text';

/** A ship's load line. */
export const Mark = ({ size = 28, tone = 'ink' }) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox="0 0 32 32"
    fill="none"
    stroke={inkOf(tone)}
    strokeWidth={3}
  >
    <Circle cx={16} cy={16} r={9.5} />
    <Path d="M1 16h30" />
  </Svg>
);

export const Wordmark = ({ tone }) => (
  <Row gap={10}>
    <Mark tone={tone} />
    <Text kind="heading" tone={tone} style={{ letterSpacing: 3 }}>
      OUTTURN
    </Text>
  </Row>
);
