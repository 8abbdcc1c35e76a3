import { AT_SEA } from '@outturn/domain/vessels/rules';
import { VESSEL_STATUSES } from '@outturn/domain/vocabulary';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { PortSymbol, VesselSymbol } from '../../maps/MarkArt';
import { STATUS_TONES } from '../../statusTones';
import { centred, colour, outlined } from '../../theme';

const Stroke = (paint) => (
  <Svg width={18} height={4}>
    <Path d="M0 2h18" strokeWidth={2} {...paint} />
  </Svg>
);

export function Legend() {
  const { t } = useWording();
  const entries = [
    ...VESSEL_STATUSES.map((status) => ({
      label: t(`vesselStatus.${status}`),
      symbol: (
        <VesselSymbol
          heading={AT_SEA.includes(status) ? 45 : null}
          tone={STATUS_TONES.vesselStatus[status]}
          size={18}
        />
      ),
    })),
    { label: t('record.Port'), symbol: <PortSymbol /> },
    { label: t('map.track'), symbol: <Stroke stroke={colour.ink} /> },
    { label: t('map.plannedRoute'), symbol: <Stroke stroke={colour.accent} strokeDasharray="4 3" /> },
  ];
  return (
    <Row wrap style={{ ...outlined, flexShrink: 1, paddingHorizontal: 12, paddingVertical: 8, rowGap: 2 }}>
      {entries.map(({ label, symbol }) => (
        <Row key={label} gap={4}>
          <View aria-hidden style={{ width: 18, ...centred }}>
            {symbol}
          </View>
          <Text kind="small">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}
