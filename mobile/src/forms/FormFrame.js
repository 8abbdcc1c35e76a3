import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Column, Row } from '../components/layout';
import { Failure, Skeleton } from '../components/Loaded';
import { Text } from '../components/Text';
import { toast } from '../components/Toasts';
import { useRead } from '../hooks/reads';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { Freshness } from '../shells/page';
import { centred, colour, corner, GUTTER, lifted, ruledAbove, ruledBelow, SIDEBAR } from '../theme';

/** A form's outside: the whole screen on a phone, a dialog on a wide one. `actions` stay above the keyboard. */
export function FormFrame({ title, subtitle, note, actions, scroller, children }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const inset = { paddingHorizontal: isWide ? 24 : GUTTER };
  // On a phone, news of the step before would lie over the first field.
  useEffect(() => void (!isWide && toast.hide()), [isWide]);

  // Keys pressed in a sheet above the form pass through here too, though the sheet is not inside it.
  const closeOnEscape = ({ key, target, currentTarget }) =>
    key === 'Escape' && currentTarget.contains(target) && navigation.goBack();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isWide ? 0 : -bottom}
      style={isWide ? styles.scrim : styles.page}
    >
      <View
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        ref={takeFocus}
        onKeyUp={closeOnEscape}
        style={isWide ? styles.dialog : [styles.page, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Row style={[styles.header, inset]}>
          <Column grow gap={0}>
            {Boolean(subtitle) && (
              <Text kind="label" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
            <Text kind="title" role="heading">
              {title}
            </Text>
          </Column>
          <View style={styles.close}>
            <Button
              kind="bare"
              iconOnly
              icon="close"
              label={t('common.close')}
              onPress={() => navigation.goBack()}
            />
          </View>
        </Row>
        <Freshness />
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.fields, inset]}
        >
          {children}
        </ScrollView>
        {actions && (
          <Column gap={8} style={[styles.footer, inset]}>
            {note}
            <Row wrap gap={8}>
              {actions}
            </Row>
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Brings the keyboard into a dialog that has opened, unless one of its fields has it already. */
function takeFocus(dialog) {
  if (dialog?.matches?.(':not(:focus-within)')) dialog.focus();
}

/** Holds a form back until the record it is about is there. Without a request there is nothing to wait for. */
export function WithRecord({ request, children }) {
  const { t } = useWording();
  const query = useRead(request);
  if (!request || query.data) return children(query.data);
  return (
    <FormFrame title={t(query.error ? 'failure.unavailable' : 'common.loading')}>
      {query.error ? <Failure query={query} /> : <Skeleton cards={2} />}
    </FormFrame>
  );
}

const unringed = { outlineWidth: 0, outlineStyle: 'solid' };

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colour.paper, ...unringed },
  scrim: { flex: 1, backgroundColor: colour.scrim, paddingRight: SIDEBAR, ...centred },
  dialog: {
    width: 600,
    maxWidth: '100%',
    maxHeight: '92%',
    borderRadius: corner.card,
    backgroundColor: colour.paper,
    ...lifted,
    ...unringed,
  },
  header: { paddingVertical: 12, ...ruledBelow },
  close: { marginRight: -10 },
  fields: { gap: 16, paddingVertical: 20 },
  footer: { paddingVertical: 12, ...ruledAbove },
});
