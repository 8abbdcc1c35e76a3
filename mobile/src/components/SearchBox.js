import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { Input } from './Input';

const TYPING_PAUSE_MS = 200;

/** Calls `onSearch` once typing pauses, and `onEnter` for a search that has been made. */
export function SearchBox({ value = '', onSearch, onEnter, hint, autoFocus }) {
  const { t } = useWording();
  const [typed, setTyped] = useState(value);
  const search = useEffectEvent(() => typed !== value && onSearch(typed));

  useEffect(() => setTyped(value), [value]);
  useEffect(() => {
    const timer = setTimeout(() => search(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Input
      label={t('common.search')}
      placeholder={hint ?? t('common.search')}
      icon="search-outline"
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => (typed === value ? onEnter?.() : onSearch(typed))}
      blurOnSubmit={!autoFocus}
      maxLength={100}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={{ textOverflow: 'ellipsis' }}
    >
      {typed !== '' && (
        <View style={{ marginRight: -12 }}>
          <Button kind="bare" iconOnly icon="close" label={t('common.clear')} onPress={() => setTyped('')} />
        </View>
      )}
    </Input>
  );
}
