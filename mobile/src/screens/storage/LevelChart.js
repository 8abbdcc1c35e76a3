import { greatest } from '@outturn/domain/numbers/exact';
import { HIGH_LEVEL, LEVEL_CHART_DAYS } from '@outturn/domain/tanks/rules';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { tanks } from '../../services/tanks';
import { colour, tones } from '../../theme';

function Steps({ days, tank: { capacity, unit } }) {
  const { format } = useWording();
  const top = days.reduce((most, { level }) => greatest(most, level), capacity ?? 0);
  const yOf = (share) => 100 * (1 - share);
  const outline = days
    .map(({ level }, index) => `${index === 0 ? 'M0 ' : 'V'}${yOf(level / (top || 1))}h1`)
    .join('');
  const across = (share) => `M0 ${yOf(share)}h${days.length}`;
  const hairline = { vectorEffect: 'non-scaling-stroke', fill: 'none' };

  return (
    <Column gap={4}>
      <Text kind="code">{format.quantity(top, unit)}</Text>
      <Svg
        aria-hidden
        width="100%"
        height={130}
        viewBox={`0 -1 ${days.length} 102`}
        preserveAspectRatio="none"
      >
        <Path d={`${outline}V100H0z`} fill={tones.navy.fill} />
        <Path d={[0, 0.5, 1].map(across).join('')} stroke={colour.rule} {...hairline} />
        {capacity !== null && (
          <Path
            d={across((HIGH_LEVEL * capacity) / top)}
            stroke={tones.red.solid}
            strokeDasharray="4 3"
            {...hairline}
          />
        )}
        <Path d={outline} stroke={colour.accent} strokeWidth={2} strokeLinejoin="round" {...hairline} />
      </Svg>
      <Row spread>
        {[0, days.length / 2, -1].map((index) => (
          <Text key={index} kind="small" tone="muted">
            {format.day(days.at(index).date)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

export function LevelChart({ tank }) {
  const { t } = useWording();
  return (
    <Card label={t('tank.lastDays', { days: LEVEL_CHART_DAYS })}>
      <Loaded query={useRead(tanks.levels(tank.id))}>
        {({ items }) => <Steps days={items} tank={tank} />}
      </Loaded>
    </Card>
  );
}
