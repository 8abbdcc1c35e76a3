import { PRODUCTS, UNITS } from '@outturn/domain/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useId, useState } from 'react';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { inputBox } from '../components/Input';
import { Row } from '../components/layout';
import { OptionPicker, RecordPicker } from '../components/pickers';
import { recordSources } from '../components/recordSources';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { useRead } from '../hooks/reads';
import { useWording } from '../i18n/wording';
import { countryOptions } from '../lib/countries';
import { useHandedBack } from './added';
import { useTappedField } from './Field';
import { Labelled } from './Labelled';

export function ChoiceField({ options, ...props }) {
  const { frame, value, onChange } = useTappedField(props);
  return (
    <Labelled {...frame}>
      <Row role="radiogroup" aria-label={frame.label} wrap gap={6} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            isPlain
            label={option.label}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

export function ToggleField({ detail, ...props }) {
  const { frame, value, onChange } = useTappedField(props);
  return <Toggle label={frame.label} detail={detail} isOn={Boolean(value)} onChange={onChange} />;
}

/** Shows what is chosen, and opens `picker(props)` to change it. */
function PickedField({ field: { frame, value, onChange, isInvalid }, text, onPick, picker }) {
  const { t } = useWording();
  const [isOpen, setOpen] = useState(false);

  function onChoose(option) {
    setOpen(false);
    onChange(option.value);
    if (option.value !== value) onPick?.(option.record);
  }
  return (
    <Labelled {...frame}>
      <Tap label={`${frame.label}: ${text ?? t('form.choose')}`} onPress={() => setOpen(true)}>
        <Row spread style={inputBox(isInvalid)}>
          <Text kind="input" tone={text ? 'ink' : 'muted'} numberOfLines={1}>
            {text ?? t('form.choose')}
          </Text>
          <Icon name="chevron-down" size={16} tone="muted" />
        </Row>
      </Tap>
      {isOpen && picker({ title: frame.label, chosen: value, onChoose, onClose: () => setOpen(false) })}
    </Labelled>
  );
}

export function SelectField({ options, ...props }) {
  const field = useTappedField(props);
  const text = options.find(({ value }) => value === field.value)?.label ?? field.value;
  return (
    <PickedField
      field={field}
      text={text}
      picker={(picker) => <OptionPicker {...picker} options={options} />}
    />
  );
}

/** Picks a record `of` one of the `recordSources`, and offers the `form` that adds one. */
export function RecordField({
  of: kind,
  form = recordSources[kind].form,
  filters,
  noneLabel,
  onPick,
  ...props
}) {
  const wording = useWording();
  const navigation = useNavigation();
  const field = useTappedField(props);
  const source = recordSources[kind];
  const [picked, setPicked] = useState(null);
  const isKnown = picked?.id === field.value;
  const { data } = useRead(!isKnown && source.service.one(field.value));
  const record = isKnown ? picked : data;

  function take(chosen) {
    setPicked(chosen);
    onPick?.(chosen);
  }
  const address = useId();
  useHandedBack(({ to, record: added }) => {
    if (to !== address) return;
    field.onChange(added.id);
    take(added);
  });

  const picker = (shared) => (
    <RecordPicker
      {...shared}
      source={source}
      filters={filters}
      noneLabel={noneLabel ?? (props.optional && field.value && wording.t('common.none'))}
    >
      {form && (
        <Button
          writes
          icon="add"
          label={wording.t(`${kind}.new`)}
          onPress={() => navigation.push(form, { returns: address })}
        />
      )}
    </RecordPicker>
  );
  return (
    <PickedField
      field={field}
      text={field.value ? (record ? source.describe(record, wording).label : '…') : noneLabel}
      picker={picker}
      onPick={take}
    />
  );
}

export const CustomerField = (props) => (
  <RecordField name="companyId" of="company" filters={{ active: true }} {...props} />
);

export function CountryField() {
  const { locale } = useWording();
  const [options] = useState(() => countryOptions(locale));
  return <SelectField name="country" options={options} />;
}

export function ProductAndUnitFields() {
  const { optionsOf } = useWording();
  return (
    <>
      <ChoiceField name="product" options={optionsOf('product', PRODUCTS)} />
      <ChoiceField name="unit" options={optionsOf('unit', UNITS)} />
    </>
  );
}
