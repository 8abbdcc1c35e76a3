import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../account';
import { Button } from '../components/Button';
import { Column, Row } from '../components/layout';
import { Text } from '../components/Text';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { AREAS } from '../navigation/areas';
import { colour, ruledBelow, TARGET } from '../theme';
import { usePageFrame } from './page';

function Back() {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Button
      kind="bare"
      iconOnly
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The top of an area: the company over a heavy title. Areas without a tab need a way back on a phone. */
export function AreaHeader({ title, children }) {
  const { t } = useWording();
  const { name } = useRoute();
  const { companyName, operatorName } = useUser();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={8} style={[usePageFrame(), { paddingTop: top + (isWide ? 24 : 12), paddingBottom: 12 }]}>
      {!AREAS[name]?.isTab && !isWide && (
        <View style={styles.tucked}>
          <Back />
        </View>
      )}
      <Column grow gap={0}>
        <Text kind="label" numberOfLines={1}>
          {companyName ?? operatorName}
        </Text>
        <Text kind="title" role="heading">
          {title ?? t(`area.${name}`)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** The top of one record. */
export function RecordHeader({ title, subtitle, children }) {
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  const align = isWide ? 'left' : 'center';
  return (
    <Row
      gap={8}
      style={[
        styles.bar,
        { paddingTop: top + 6, paddingLeft: isWide ? 20 : 6, paddingRight: isWide ? 32 : 6 },
      ]}
    >
      <Back />
      <Column grow gap={0}>
        <Text kind="heading" role="heading" align={align} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text kind="small" tone="muted" align={align} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap={8} style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tucked: { marginLeft: -12, marginRight: -4 },
  bar: { paddingBottom: 6, backgroundColor: colour.paper, ...ruledBelow },
  actions: { minWidth: TARGET },
});
