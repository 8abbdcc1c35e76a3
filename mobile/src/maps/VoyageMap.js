import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { useRead } from '../hooks/reads';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { ports as portService } from '../services/ports';
import { vessels } from '../services/vessels';
import { useFilters } from '../stores/filters';
import { corner, outlined } from '../theme';
import { Chart } from './Chart';
import { frameOf, isLocated, pointOf, voyageLines } from './scene';

/** A small, still map of a vessel's voyage and up to two ports, with the way to the large one. */
export function VoyageMap({ vesselId, fromPortId, toPortId }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [, chooseOnMap] = useFilters('Map');
  const vessel = useRead(vessels.one(vesselId)).data;
  const track = useRead(vessels.track(vesselId)).data;
  const from = useRead(portService.one(fromPortId)).data;
  const to = useRead(portService.one(toPortId)).data;

  const scene = useMemo(() => {
    const [located, ports] = [[vessel].filter(isLocated), [...new Set([from, to])].filter(Boolean)];
    const lines = vessel ? voyageLines(vessel, track) : [];
    return {
      vessels: located,
      ports,
      lines,
      frame: frameOf([...[...located, ...ports].map(pointOf), ...lines.flatMap(({ points }) => points)]),
    };
  }, [vessel, track, from, to]);

  const subject = isLocated(vessel) ? { kind: 'vessel', id: vesselId } : to && { kind: 'port', id: toPortId };
  function openMap() {
    chooseOnMap({ status: null, product: null, chosen: { ...subject, isFromElsewhere: true } });
    navigation.popTo('Home', { screen: 'Map' });
  }

  return (
    <Chart
      isStill
      {...scene}
      chosenId={vesselId}
      style={{ ...outlined, borderRadius: corner.card, height: isWide ? 300 : 210 }}
    >
      {subject && (
        <View style={{ position: 'absolute', top: 8, right: 8 }}>
          <Button iconOnly icon="expand-outline" label={t('map.open')} onPress={openMap} />
        </View>
      )}
    </Chart>
  );
}
