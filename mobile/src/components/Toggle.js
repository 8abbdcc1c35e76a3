import { View } from 'react-native';
import { colour, TARGET } from '../theme';
import { Pair } from './facts';
import { Row } from './layout';
import { Tap } from './Tap';

/** A switch whose whole row is its target. */
export const Toggle = ({ label, detail, isOn, disabled, onChange }) => (
  <Tap role="switch" label={label} aria-checked={isOn} disabled={disabled} onPress={() => onChange(!isOn)}>
    <Row style={{ minHeight: TARGET + 4, paddingVertical: 4 }}>
      <Pair grow kind="body" title={label} detail={detail} />
      <View
        style={{
          width: 42,
          padding: 3,
          borderRadius: 12,
          opacity: disabled ? 0.35 : 1,
          alignItems: isOn ? 'flex-end' : 'flex-start',
          backgroundColor: isOn ? colour.ink : colour.edge,
        }}
      >
        <View style={{ width: 18, height: 18, borderRadius: 9, backgroundColor: colour.paper }} />
      </View>
    </Row>
  </Tap>
);
