import { PRODUCTS, VESSEL_STATUSES } from '@outturn/domain/vocabulary';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMay } from '../../account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Failure } from '../../components/Loaded';
import { OptionPicker } from '../../components/pickers';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { Chart } from '../../maps/Chart';
import { frameOf, pointOf } from '../../maps/scene';
import { ZoomButtons } from '../../maps/ZoomButtons';
import { usePlatform } from '../../runtime';
import { MenuChip } from '../../shells/FilterBar';
import { AreaHeader } from '../../shells/headers';
import { Freshness } from '../../shells/page';
import { useFilters } from '../../stores/filters';
import { fill, GUTTER, ruledAbove } from '../../theme';
import { CentreOnMe } from './CentreOnMe';
import { Legend } from './Legend';
import { PortSheet, VesselSheet } from './sheets';
import { useFleetScene } from './useFleetScene';

const CLEAR_OF_CONTROLS = { top: 70, right: 50, bottom: 150, left: 50 };
const MOST_TO_LIST = 8;
const TOO_CLOSE_TO_PART = 0.2;

export function MapScreen() {
  const { t, optionsOf } = useWording();
  const { MapSurface } = usePlatform();
  const [isWide, { height }] = [useIsWide(), useWindowDimensions()];
  const isStaff = useMay('readEveryCompany');
  const chart = useRef(null);
  const [filters, choose] = useFilters('Map');
  const { query, scene, place, showAll, showPoint, setFrame } = useFleetScene(filters);
  const [listed, setListed] = useState(null);
  const Sheet = filters.chosen?.kind === 'port' ? PortSheet : VesselSheet;
  const closeSheet = () => choose({ chosen: null });

  const optionsFor = (vessels, ports = []) => [
    ...vessels.map(({ id, name, status }) => ({
      value: id,
      kind: 'vessel',
      label: name,
      detail: t(`vesselStatus.${status}`),
    })),
    ...ports.map(({ id, name }) => ({ value: id, kind: 'port', label: name, detail: t('record.Port') })),
  ];

  function onPressMark({ kind, id, members }) {
    if (!members) return choose({ chosen: { kind, id } });
    const around = frameOf(members.map(pointOf), 0);
    return members.length > MOST_TO_LIST && around.east - around.west > TOO_CLOSE_TO_PART
      ? setFrame(around)
      : setListed(optionsFor(members));
  }

  function onChoose({ kind, value }) {
    setListed(null);
    choose({ chosen: { kind, id: value, isFromElsewhere: true } });
  }

  const menus = [
    { name: 'status', label: t('field.status'), options: optionsOf('vesselStatus', VESSEL_STATUSES) },
    { name: 'product', label: t('field.product'), options: optionsOf('product', PRODUCTS) },
  ];

  return (
    <>
      <AreaHeader>
        {query.data && (
          <Button
            icon="search-outline"
            label={t('map.vessels', { count: scene.vessels.length })}
            onPress={() => setListed(optionsFor(scene.vessels, scene.ports))}
          />
        )}
      </AreaHeader>
      <Freshness query={query} />
      <Chart
        ref={chart}
        {...scene}
        padding={
          place
            ? { ...CLEAR_OF_CONTROLS, right: 100, ...(isWide ? { left: 440 } : { bottom: height * 0.45 }) }
            : CLEAR_OF_CONTROLS
        }
        onPressMark={onPressMark}
        onPressSea={closeSheet}
        style={[fill, ruledAbove]}
      >
        <Row wrap gap={6} style={styles.filters}>
          {menus.map((menu) => (
            <MenuChip
              key={menu.name}
              menu={menu}
              value={filters[menu.name]}
              onChange={(value) => choose({ [menu.name]: value })}
            />
          ))}
        </Row>
        {MapSurface && (
          <Column gap={8} style={styles.controls}>
            <ZoomButtons chart={chart} />
            <Button iconOnly icon="scan-outline" label={t('map.showAll')} onPress={showAll} />
            <CentreOnMe onLocated={showPoint} />
          </Column>
        )}
        <Column gap={8} style={styles.footnotes}>
          {!query.data && query.error && (
            <Card>
              <Failure query={query} isInline />
            </Card>
          )}
          {query.data && scene.vessels.length === 0 && (
            <Card>
              <Text tone="secondary">
                {t(
                  query.data.vessels.length > 0
                    ? 'list.noMatch'
                    : isStaff
                      ? 'map.empty'
                      : 'map.emptyForCustomer',
                )}
              </Text>
            </Card>
          )}
          {!place && (
            <Row>
              <Legend />
            </Row>
          )}
        </Column>
        {place && <Sheet key={place.id} place={place} onClose={closeSheet} />}
      </Chart>
      {listed && (
        <OptionPicker
          title={t('map.find')}
          options={listed}
          chosen={place?.id}
          onChoose={onChoose}
          onClose={() => setListed(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { position: 'absolute', top: 6, left: GUTTER, right: 72, rowGap: 0, pointerEvents: 'box-none' },
  controls: { position: 'absolute', top: 12, right: GUTTER },
  footnotes: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 32, pointerEvents: 'box-none' },
});
