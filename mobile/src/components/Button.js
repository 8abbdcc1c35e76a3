import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useWording } from '../i18n/wording';
import { useIsOnline } from '../runtime';
import { centred, colour, corner, inkOf, outlined, TARGET, tones } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { toast } from './Toasts';

const TONES = {
  primary: 'paper',
  danger: 'paper',
  outline: 'ink',
  caution: 'red',
  link: 'accent',
  bare: 'ink',
};

/**
 * `kind` is primary, danger, outline, caution, link or bare. With `iconOnly` the label is only its name.
 * One that `writes` is disabled while offline, and says so when pressed.
 */
export function Button({
  label,
  icon,
  iconOnly,
  kind = 'outline',
  writes,
  isBusy,
  disabled,
  onPress,
  grow,
  name = label,
}) {
  const { t } = useWording();
  const isBlocked = !useIsOnline() && Boolean(writes);
  const tone = TONES[kind];

  const button = (
    <Tap
      label={name}
      aria-busy={isBusy}
      disabled={isBlocked || disabled}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        styles[kind],
        iconOnly && styles.square,
        grow && styles.grow,
        (isBlocked || disabled) && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={inkOf(tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={iconOnly ? 21 : 17} />
      )}
      {!iconOnly && (
        <Text kind={kind === 'link' ? 'smallStrong' : 'strong'} tone={tone} align="center">
          {label}
        </Text>
      )}
    </Tap>
  );
  if (!isBlocked) return button;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => toast.refused(t('failure.offline'))}
      style={grow && styles.grow}
    >
      <View style={styles.untouchable}>{button}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    flexDirection: 'row',
    gap: 8,
    borderRadius: corner.control,
    ...centred,
  },
  primary: { backgroundColor: colour.ink },
  danger: { backgroundColor: tones.red.text },
  outline: { ...outlined, borderColor: colour.edge },
  caution: { ...outlined, borderColor: colour.edge },
  link: { paddingHorizontal: 0, gap: 4 },
  square: { width: TARGET, paddingHorizontal: 0 },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.4 },
  untouchable: { pointerEvents: 'box-only' },
});
