import { View } from 'react-native';
import { centred, colour, corner } from '../theme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

/** Stands where there is nothing to show, says why, and offers what to do next. */
export const Message = ({ icon, title, text, children }) => (
  <Column gap={16} style={{ paddingHorizontal: 24, paddingVertical: 48, ...centred }}>
    <View
      style={{ width: 56, height: 56, borderRadius: corner.card, backgroundColor: colour.well, ...centred }}
    >
      <Icon name={icon} size={26} tone="secondary" />
    </View>
    <Column gap={4} style={{ maxWidth: 340, width: '100%' }}>
      <Text kind="heading" align="center">
        {title}
      </Text>
      {Boolean(text) && (
        <Text tone="secondary" align="center">
          {text}
        </Text>
      )}
    </Column>
    {children}
  </Column>
);
