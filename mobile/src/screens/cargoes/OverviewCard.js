import { latestQty } from '@outturn/domain/cargoes/quantities';
import { BEFORE_LOADING, isOpen } from '@outturn/domain/cargoes/stages';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../account';
import { Badge, Status } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Facts, Headline } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../i18n/wording';
import { etaLabel, StageTrack } from './cargoParts';
import { VoyageReminder } from './VoyageReminder';

function LaycanCountdown({ cargo: { laycanOpensAt, laycanClosesAt } }) {
  const { t } = useWording();
  const { now, distanceTo } = useNow();
  if (now < laycanOpensAt)
    return <Badge tone="blue" label={t('cargo.laycanOpens', { span: distanceTo(laycanOpensAt) })} />;
  if (now < laycanClosesAt)
    return <Badge tone="amber" label={t('cargo.laycanCloses', { span: distanceTo(laycanClosesAt) })} />;
  return <Badge tone="red" label={t('cargo.laycanMissed')} />;
}

export function OverviewCard({ cargo }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const mayReplace = useMay('writeOperations') && isOpen(cargo);

  return (
    <Card label={t(`product.${cargo.product}`)} aside={<Status of="stage" value={cargo.stage} />}>
      <Headline figure={format.quantity(latestQty(cargo), cargo.unit)} caption={cargo.grade} />
      <StageTrack stage={cargo.stage} />
      {mayReplace && <VoyageReminder cargo={cargo} />}
      {cargo.cancelReason && <Notice tone="red" text={t('history.reason', { reason: cargo.cancelReason })} />}
      <Facts
        facts={[
          [t('cargo.from'), cargo.loadPortName],
          [t('cargo.to'), cargo.dischargePortName, 'accent'],
          cargo.eta && [etaLabel(cargo, t), format.shortInstant(cargo.eta)],
          cargo.deliveredAt && [t('stage.delivered'), format.shortInstant(cargo.deliveredAt)],
        ]}
      />
      <Ruled isOpened>
        <LinkRow
          icon="calendar-outline"
          title={`${format.day(cargo.laycanStart)} – ${format.date(cargo.laycanEnd)}`}
          detail={t('cargo.laycanAt', { port: cargo.loadPortName })}
        >
          {BEFORE_LOADING.includes(cargo.stage) && <LaycanCountdown cargo={cargo} />}
        </LinkRow>
        {cargo.vesselId && (
          <LinkRow
            icon="boat-outline"
            title={cargo.vesselName}
            detail={t('field.vesselId')}
            onPress={() => navigation.push('Vessel', { id: cargo.vesselId })}
            action={
              mayReplace && (
                <FormLink
                  to="ReplaceVesselForm"
                  params={{ id: cargo.id }}
                  label={t('common.replace')}
                  name={t('cargo.replaceVessel')}
                />
              )
            }
          />
        )}
        {cargo.contractId && (
          <LinkRow
            icon="document-text-outline"
            title={cargo.contractReference}
            detail={t('field.contractId')}
            onPress={() => navigation.push('Contract', { id: cargo.contractId })}
          />
        )}
      </Ruled>
    </Card>
  );
}
