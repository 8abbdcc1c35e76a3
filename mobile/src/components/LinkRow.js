import { View } from 'react-native';
import { fill } from '../theme';
import { Pair } from './facts';
import { Icon, IconTile } from './Icon';
import { Row } from './layout';
import { Tap } from './Tap';

/** A row that leads somewhere. Without `onPress` it only states. An `action` takes the chevron's place. */
export function LinkRow({ icon, tone, title, detail, onPress, action, children }) {
  const Frame = onPress ? Tap : View;
  return (
    <Row gap={8}>
      <Frame {...(onPress && { onPress })} style={fill}>
        <Row style={{ minHeight: 56, paddingVertical: 8 }}>
          {icon && <IconTile name={icon} tone={tone} />}
          <Row grow wrap spread style={{ rowGap: 4 }}>
            <Pair title={title} detail={detail} />
            {children}
          </Row>
          {onPress && !action && <Icon name="chevron-forward" size={16} tone="muted" />}
        </Row>
      </Frame>
      {action}
    </Row>
  );
}
