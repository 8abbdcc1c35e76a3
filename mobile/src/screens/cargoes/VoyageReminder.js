import { FormLink } from '../../components/FormLink';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { vessels } from '../../services/vessels';

function lagOf({ stage, eta, loadPortId, dischargePortId }, { status, destPortId }) {
  const isBoundHere = destPortId === dischargePortId;
  const sailing = { status: 'laden_voyage', destPortId: dischargePortId };
  if (stage === 'at_terminal')
    return status === 'laden_voyage' && isBoundHere && { lag: 'atSea', suggested: { status: 'berthed' } };
  if (stage !== 'in_transit') return null;
  if (status === 'idle') return { lag: 'idle', suggested: sailing };
  return (
    !eta &&
    [null, loadPortId, dischargePortId].includes(destPortId) && {
      lag: 'noEta',
      suggested: isBoundHere ? {} : sailing,
    }
  );
}

/** A cargo's stage never changes its vessel's voyage, so staff are told when the voyage has fallen behind. */
export function VoyageReminder({ cargo }) {
  const { t } = useWording();
  const vessel = useRead(vessels.one(cargo.vesselId)).data;
  const { lag, suggested } = (vessel && lagOf(cargo, vessel)) || {};
  if (!lag) return null;
  return (
    <Notice tone="amber" text={t(`voyageLag.${lag}`, { vessel: vessel.name, port: cargo.dischargePortName })}>
      <Row style={{ marginVertical: -10 }}>
        <FormLink to="VoyageForm" params={{ id: vessel.id, ...suggested }} label={t('vessel.updateVoyage')} />
      </Row>
    </Notice>
  );
}
