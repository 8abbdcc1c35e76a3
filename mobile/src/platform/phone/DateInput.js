import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { fill, TARGET } from '../../theme';

/** Android picks the date and the time in two dialogs of its own. */
function pickOnAndroid(value, withTime, onPicked) {
  const ask = (mode, from, then) =>
    DateTimePickerAndroid.open({
      mode,
      value: from,
      is24Hour: true,
      onValueChange: (_event, picked) => then(picked),
    });
  ask('date', value, withTime ? (day) => ask('time', day, onPicked) : onPicked);
}

export function DateInput({ label, withTime, value, onChange }) {
  const { t, format, locale } = useWording();
  const [draft, setDraft] = useState(null);

  function finish(picked) {
    setDraft(null);
    onChange(withTime ? dayjs(picked).startOf('minute').toISOString() : dayjs(picked).format('YYYY-MM-DD'));
  }

  function open() {
    const start = dayjs(value ?? undefined).toDate();
    if (Platform.OS === 'android') pickOnAndroid(start, withTime, finish);
    else setDraft(start);
  }

  const text = value ? format[withTime ? 'instant' : 'date'](value) : t('form.choose');
  return (
    <>
      <Tap
        label={`${label}: ${text}`}
        onPress={open}
        style={{ ...fill, minHeight: TARGET, justifyContent: 'center' }}
      >
        <Text kind="input" tone={value ? 'ink' : 'muted'}>
          {text}
        </Text>
      </Tap>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={withTime ? 'datetime' : 'date'}
            display="inline"
            themeVariant="light"
            locale={locale}
            value={draft}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
          <Button kind="primary" label={t('common.done')} onPress={() => finish(draft)} />
        </Sheet>
      )}
    </>
  );
}
