import { OPEN_STAGES } from '@outturn/domain/cargoes/stages';
import { STAGES } from '@outturn/domain/vocabulary';
import { Dot } from '../../components/Badge';
import { SplitBar } from '../../components/bars';
import { Grid, Row } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { useOpenArea } from '../../navigation/useAreas';
import { STATUS_TONES } from '../../statusTones';
import { colour, fill, TARGET, tones } from '../../theme';

// These share their status colour with a neighbour.
const SHADES = {
  vessel_assigned: `${tones.amber.solid}59`,
  refining: `${tones.navy.solid}40`,
};
const colourOf = (stage) => SHADES[stage] ?? tones[STATUS_TONES.stage[stage]].solid;

/** The bar leaves out closed cargoes, which in time would squeeze the open ones to nothing. */
export function StageSplit({ counts }) {
  const { t, format } = useWording();
  const open = useOpenArea();
  return (
    <>
      <SplitBar parts={OPEN_STAGES.map((stage) => ({ value: counts[stage], colour: colourOf(stage) }))} />
      <Grid columns={2} gap={20} rowGap={0}>
        {STAGES.map((stage) => (
          <Tap key={stage} onPress={() => open('Cargoes', { preset: stage })}>
            <Row gap={6} style={{ minHeight: TARGET }}>
              <Dot colour={counts[stage] ? colourOf(stage) : colour.rule} />
              <Text tone="secondary" style={fill}>
                {t(`stage.${stage}`)}
              </Text>
              <Text kind="strong" tone={counts[stage] ? 'ink' : 'muted'} style={{ flexShrink: 0 }}>
                {format.number(counts[stage])}
              </Text>
            </Row>
          </Tap>
        ))}
      </Grid>
    </>
  );
}
