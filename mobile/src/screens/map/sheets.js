import { NOTHING } from '@outturn/domain/wording/formats';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Facts, Pair } from '../../components/facts';
import { Row } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/reads';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsWide } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { countryName } from '../../lib/countries';
import { ports } from '../../services/ports';
import { vessels } from '../../services/vessels';
import { colour, corner, GUTTER, lifted } from '../../theme';
import { PortFacts, VesselsDue } from '../ports/portParts';
import { identityOf, PositionAge, VesselBadge } from '../vessels/vesselParts';

/** Lies over the map without blocking it, so that another mark can be chosen at once. */
function MapSheet({ title, subtitle, query, onClose, link, children }) {
  const { t } = useWording();
  useBackButton(onClose, useIsFocused());
  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.sheet, useIsWide() ? styles.floating : styles.docked]}
    >
      <Row spread style={styles.head}>
        <Pair kind="heading" title={title} detail={subtitle} />
        <Button kind="bare" iconOnly icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={styles.body}>
        <Loaded query={query}>{children}</Loaded>
      </ScrollView>
      <View style={styles.foot}>
        <Button kind="primary" {...link} />
      </View>
    </View>
  );
}

export function VesselSheet({ place: { id, name }, onClose }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const query = useRead(vessels.one(id));
  return (
    <MapSheet
      title={name}
      subtitle={query.data && identityOf(query.data, t)}
      query={query}
      onClose={onClose}
      link={{ label: t('map.vesselDetails'), onPress: () => navigation.navigate('Vessel', { id }) }}
    >
      {(vessel) => (
        <>
          <Row spread wrap>
            <VesselBadge vessel={vessel} />
            <PositionAge vessel={vessel} />
          </Row>
          <Facts
            facts={[
              [t('field.speedKn'), format.quantity(vessel.speedKn, 'kn')],
              [t('field.destPortId'), vessel.destPortName ?? NOTHING, 'accent'],
              [t('field.eta'), format.shortInstant(vessel.eta)],
            ]}
          />
        </>
      )}
    </MapSheet>
  );
}

export function PortSheet({ place: { id, name }, onClose }) {
  const { t, locale } = useWording();
  const navigation = useNavigation();
  const query = useRead(ports.one(id));
  return (
    <MapSheet
      title={name}
      subtitle={query.data && countryName(query.data.country, locale)}
      query={query}
      onClose={onClose}
      link={{ label: t('map.portDetails'), onPress: () => navigation.navigate('Port', { id }) }}
    >
      {(port) => (
        <>
          <PortFacts port={port} />
          <Text kind="label">{t('port.due')}</Text>
          <VesselsDue port={port} />
        </>
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', maxHeight: '60%', backgroundColor: colour.paper, ...lifted },
  docked: {
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  floating: { left: GUTTER, bottom: GUTTER, width: 400, borderRadius: corner.card },
  head: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 14 },
  body: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 12 },
  foot: { padding: GUTTER, paddingTop: 4 },
});
