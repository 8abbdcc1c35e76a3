import { useNavigation } from '@react-navigation/native';
import { Facts } from '../../components/facts';
import { Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { ShortList } from '../../components/ShortList';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { vessels } from '../../services/vessels';
import { etaOf, VesselBadge } from '../vessels/vesselParts';

export function PortFacts({ port }) {
  const { t, format } = useWording();
  return (
    <Facts
      facts={[
        [t('field.locode'), port.locode],
        [t('field.berths'), format.number(port.berths)],
        [t('field.maxDraftM'), format.quantity(port.maxDraftM, 'm')],
      ]}
    />
  );
}

export function VesselsDue({ port }) {
  const wording = useWording();
  const navigation = useNavigation();
  return (
    <ShortList query={usePages(vessels.list({ destPortId: port.id }))} emptyText={wording.t('port.noneDue')}>
      {(due) => (
        <Ruled>
          {due.map((vessel) => (
            <LinkRow
              key={vessel.id}
              icon="boat-outline"
              title={vessel.name}
              detail={etaOf(vessel, wording)}
              onPress={() => navigation.push('Vessel', { id: vessel.id })}
            >
              {!vessel.eta && <VesselBadge vessel={vessel} />}
            </LinkRow>
          ))}
        </Ruled>
      )}
    </ShortList>
  );
}
