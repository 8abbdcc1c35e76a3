import dayjs from 'dayjs';
import { useState } from 'react';
import { Button } from '../components/Button';
import { inputBox } from '../components/Input';
import { Row } from '../components/layout';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';
import { dotted } from '../lib/dotted';
import { usePlatform } from '../runtime';
import { useTappedField } from './Field';
import { Labelled } from './Labelled';

/** A date, or `withTime` an instant. Under it stands how it reads, since pickers order day and month differently. */
export function DateField({ withTime, onPick, ...props }) {
  const { t, format } = useWording();
  const { DateInput } = usePlatform();
  const { frame, value, onChange, isInvalid } = useTappedField(props);

  function change(picked) {
    onChange(picked);
    if (picked) onPick?.(picked);
  }
  return (
    <Labelled {...frame} hint={dotted(value && format[withTime ? 'instant' : 'date'](value), frame.hint)}>
      <Row style={inputBox(isInvalid)}>
        <DateInput label={frame.label} withTime={withTime} value={value} onChange={change} />
        {props.optional && value && (
          <Button kind="link" label={t('common.clear')} onPress={() => onChange(null)} />
        )}
      </Row>
    </Labelled>
  );
}

/** When something happened: now, by the server's clock, unless the user backdates it. */
export function WhenField({ name, label }) {
  const { t } = useWording();
  const [isBackdated, setBackdated] = useState(false);
  const { frame, onChange } = useTappedField({ name, label });
  if (isBackdated) return <DateField withTime name={name} label={label} />;

  function backdate() {
    onChange(dayjs().startOf('minute').toISOString());
    setBackdated(true);
  }
  return (
    <Labelled {...frame}>
      <Row spread style={inputBox()}>
        <Text kind="input">{t('form.now')}</Text>
        <Button kind="link" label={t('form.backdate')} onPress={backdate} />
      </Row>
    </Labelled>
  );
}

export const dateFromToday = (days) => dayjs().add(days, 'day').format('YYYY-MM-DD');
