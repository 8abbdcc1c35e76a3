import { HIGH_LEVEL } from '@outturn/domain/tanks/rules';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { useWording } from '../../i18n/wording';
import { colour, lettering, shareColour, tones } from '../../theme';

const [LEFT, TOP, WIDTH, HEIGHT] = [6, 26, 108, 124];
const yOf = (share) => TOP + HEIGHT * (1 - share);

/** A shore tank filled to its level, with a band for each owner and the high-level line. */
export function TankGauge({ tank: { owners, capacity } }) {
  const { format } = useWording();
  const shares = owners.map(({ stock }) => stock / capacity);
  const topOf = (index) => shares.slice(0, index + 1).reduce((total, share) => total + share);

  return (
    <Svg aria-hidden width={150} height={156} viewBox="0 0 150 156" fill="none">
      <Rect x={LEFT} y={TOP} width={WIDTH} height={HEIGHT} fill={colour.well} />
      {shares.map((share, index) => (
        <Rect
          key={index}
          x={LEFT}
          y={yOf(topOf(index))}
          width={WIDTH}
          height={HEIGHT * share}
          fill={shareColour(index)}
          stroke={colour.paper}
          strokeWidth={0.75}
        />
      ))}
      <Path
        d={[0.25, 0.5, 0.75].map((share) => `M${LEFT + WIDTH} ${yOf(share)}h5`).join('')}
        stroke={colour.muted}
      />
      <Path
        d={`M${LEFT} 150V${TOP}Q60 -2 ${LEFT + WIDTH} ${TOP}V150M${LEFT} ${TOP}h${WIDTH}M55 12V6h10v6M0 150h120`}
        stroke={colour.ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={`M${LEFT} ${yOf(HIGH_LEVEL)}h${WIDTH + 6}`}
        stroke={tones.red.solid}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <SvgText
        x={123}
        y={yOf(HIGH_LEVEL) + 4}
        fill={tones.red.text}
        fontSize={11}
        fontFamily={lettering.strong.fontFamily}
      >
        {format.percent(HIGH_LEVEL)}
      </SvgText>
    </Svg>
  );
}
