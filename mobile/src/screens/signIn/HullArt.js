import Svg, { Circle, G, Path } from 'react-native-svg';
import { colour } from '../../theme';

const LINE = '#6B7480';
const WATER = '#5C8DFF';
const TANKS = [0, 1, 2, 3, 4].map((index) => 96 + index * 52);

/** A laden tanker in section, down to her load line. */
export const HullArt = (size) => (
  <Svg
    aria-hidden
    {...size}
    viewBox="0 0 420 130"
    preserveAspectRatio="xMidYMax meet"
    fill="none"
    strokeLinejoin="round"
    strokeLinecap="round"
  >
    <G stroke={LINE}>
      <Path d="M26 62V38h13l3 24M46 62V30h34v32M42 30h44v-8H48zM62 22V6M56 12h12M52 38h22M52 46h22M52 54h22" />
      <Path d="M80 57h280M220 57V36l22 9M200 57v-7h10v7M384 56V34M379 41h10" />
      {TANKS.map((x) => (
        <Path key={x} d={`M${x + 24} 57v5`} />
      ))}
    </G>
    {TANKS.map((x, index) => (
      <G key={x}>
        <Path d={`M${x} 106V${73 + (index % 2) * 2}h48V106z`} fill={colour.accent} />
        <Path d={`M${x} 68h48v38h-48z`} stroke={LINE} />
      </G>
    ))}
    <Path
      d="M14 62h346l6-6h42l-12 36c12 2 12 20-4 20H62c-14 0-18-22-34-26l-14-4z"
      stroke={colour.paper}
      strokeWidth={1.5}
    />
    <Path d="M20 86v24h10V90M38 97v13M38 103h8" stroke={LINE} />
    <Path d="M0 86h14M402 86h18" stroke={WATER} strokeWidth={1.5} />
    <Path d="M34 86h168M246 86h150" stroke={WATER} strokeDasharray="2 5" />
    <G stroke={colour.paper} strokeWidth={2.2}>
      <Circle cx={224} cy={86} r={8} />
      <Path d="M211 86h26" strokeLinecap="butt" />
    </G>
  </Svg>
);
