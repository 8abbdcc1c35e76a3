import { latestQty } from '@outturn/domain/cargoes/quantities';
import { BEFORE_LOADING } from '@outturn/domain/cargoes/stages';
import { STAGES } from '@outturn/domain/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMay } from '../../account';
import { Dot, Status } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row, Ruled } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { cargoes } from '../../services/cargoes';
import { colour, tones } from '../../theme';

export const cargoTitle = (cargo) => dotted(cargo.reference, cargo.grade);

/** An ETA is for the discharge port unless it says otherwise. */
export const etaLabel = ({ etaPortName: port, dischargePortName }, t) =>
  port === dischargePortName ? t('field.eta') : t('cargo.etaAt', { port });

/** The date that matters at the cargo's stage. */
export function keyDate(cargo, { t, format }) {
  if (cargo.deliveredAt) return `${t('stage.delivered')} ${format.shortInstant(cargo.deliveredAt)}`;
  if (cargo.eta && !BEFORE_LOADING.includes(cargo.stage))
    return `${etaLabel(cargo, t)} ${format.shortInstant(cargo.eta)}`;
  if (cargo.dischargedQty > 0)
    return `${t('quantity.discharged')} ${format.percent(cargo.dischargeProgress)}`;
  return `${t('cargo.laycan')} ${format.day(cargo.laycanStart)} – ${format.day(cargo.laycanEnd)}`;
}

export function StageTrack({ stage }) {
  const reached = stage === 'cancelled' ? -1 : STAGES.indexOf(stage);
  const passed = stage === 'delivered' ? tones.green.solid : colour.accent;
  return (
    <Row aria-hidden gap={3}>
      {STAGES.slice(0, -1).map((step, index) => (
        <View
          key={step}
          style={{
            flex: 1,
            height: 3,
            borderRadius: 2,
            backgroundColor: index <= reached ? passed : colour.rule,
          }}
        />
      ))}
    </Row>
  );
}

export const Route = ({ cargo }) => (
  <Column gap={2}>
    {[
      [colour.ink, cargo.loadPortName],
      [colour.accent, cargo.dischargePortName],
    ].map(([dot, port]) => (
      <Row key={dot} gap={8}>
        <Dot colour={dot} />
        <Text tone="secondary" numberOfLines={1}>
          {port}
        </Text>
      </Row>
    ))}
  </Column>
);

/** A few cargoes inside a card. */
export function CargoRows({ items }) {
  const wording = useWording();
  const { format } = wording;
  const navigation = useNavigation();
  const isStaff = useMay('readEveryCompany');
  return (
    <Ruled>
      {items.map((cargo) => (
        <Tap
          key={cargo.id}
          onPress={() => navigation.push('Cargo', { id: cargo.id })}
          style={{ paddingVertical: 10, gap: 2 }}
        >
          <Row spread>
            <Text kind="code">{cargo.reference}</Text>
            <Status of="stage" value={cargo.stage} />
          </Row>
          <Text kind="strong">{dotted(cargo.grade, format.quantity(latestQty(cargo), cargo.unit))}</Text>
          <Row spread wrap style={{ rowGap: 2 }}>
            <Text kind="small">
              {dotted(`${cargo.loadPortName} – ${cargo.dischargePortName}`, isStaff && cargo.companyName)}
            </Text>
            <Text kind="small">{keyDate(cargo, wording)}</Text>
          </Row>
        </Tap>
      ))}
    </Ruled>
  );
}

export function CargoesCard({ filters }) {
  const { t } = useWording();
  return (
    <Card label={t('area.Cargoes')}>
      <ShortList query={usePages(cargoes.list(filters))} emptyText={t('cargo.empty')}>
        {(items) => <CargoRows items={items} />}
      </ShortList>
    </Card>
  );
}
