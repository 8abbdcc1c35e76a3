import { readWaypoints, writeWaypoints } from '@outturn/domain/geo/coordinates';
import { lengthNm } from '@outturn/domain/geo/routes';
import { vesselEdit } from '@outturn/domain/vessels/schemas';
import { useMemo, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { aboutRecord } from '../../forms/aboutRecord';
import { FormScreen } from '../../forms/FormScreen';
import { ReadField } from '../../forms/textFields';
import { useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { Chart } from '../../maps/Chart';
import { frameOf, isLocated, planLine, pointOf } from '../../maps/scene';
import { ZoomButtons } from '../../maps/ZoomButtons';
import { ports } from '../../services/ports';
import { vessels } from '../../services/vessels';
import { corner, fill } from '../../theme';

function Planner({ vessel, waypoints, onChange }) {
  const { t, format } = useWording();
  const chart = useRef(null);
  const destination = useRead(ports.one(vessel.destPortId)).data;
  const [start] = useState(() => [...vessel.routePlan, ...[vessel].filter(isLocated).map(pointOf)]);
  const frame = useMemo(
    () => frameOf([...start, ...(destination ? [pointOf(destination)] : [])], 30),
    [start, destination],
  );
  const add = (point) => onChange([...waypoints, point.map((degrees) => Number(degrees.toFixed(3)))]);

  return (
    <Column gap={0}>
      <Chart
        ref={chart}
        vessels={[vessel].filter(isLocated)}
        ports={[destination].filter(Boolean)}
        waypoints={waypoints}
        lines={planLine('plan', waypoints)}
        frame={frame}
        onPressSea={add}
        style={{ height: 320, borderRadius: corner.card }}
      >
        <Column gap={8} style={{ position: 'absolute', top: 8, right: 8 }}>
          <ZoomButtons chart={chart} />
        </Column>
      </Chart>
      <Row gap={16} style={{ minHeight: 44 }}>
        <Text kind="small" style={fill}>
          {waypoints.length > 0
            ? dotted(
                t('vessel.waypoints', { count: waypoints.length }),
                format.quantity(Math.round(lengthNm(waypoints)), 'nm'),
              )
            : t('vessel.tapToPlan')}
        </Text>
        {waypoints.length > 0 && (
          <Button
            kind="link"
            label={t('vessel.removeLast')}
            onPress={() => onChange(waypoints.slice(0, -1))}
          />
        )}
        {waypoints.length > 0 && (
          <Button kind="link" label={t('common.clear')} onPress={() => onChange([])} />
        )}
      </Row>
    </Column>
  );
}

export const RouteForm = aboutRecord(vessels.one, function Route({ record: vessel }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t('vessel.planRoute')}
      subtitle={vessel.name}
      schema={vesselEdit}
      record={vessel}
      values={{ routePlan: vessel.routePlan }}
      request={(body) => vessels.save(vessel.id, body)}
    >
      {({ routePlan }, { set }) => (
        <>
          {/* While the pasted text cannot be read, a tap on the map must not overwrite it. */}
          <Planner
            vessel={vessel}
            waypoints={routePlan ?? []}
            onChange={(waypoints) => routePlan && set({ routePlan: waypoints })}
          />
          <ReadField
            multiline
            name="routePlan"
            hint={t('vessel.pasteHint')}
            empty={[]}
            read={readWaypoints}
            write={writeWaypoints}
            echo={() => null}
            style={{ height: 150 }}
          />
        </>
      )}
    </FormScreen>
  );
});
