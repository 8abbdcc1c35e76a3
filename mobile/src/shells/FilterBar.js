import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../components/Chip';
import { Row, Strip } from '../components/layout';
import { OptionPicker, RecordPicker } from '../components/pickers';
import { useRead } from '../hooks/reads';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';

export function MenuChip({ menu: { label, options, source }, value = null, onChange }) {
  const wording = useWording();
  const [isOpen, setOpen] = useState(false);
  const record = useRead(source?.service.one(value)).data;
  const chosen = record
    ? source.describe(record, wording)
    : options?.find((option) => option.value === value);

  const picker = {
    title: label,
    chosen: value,
    onClose: () => setOpen(false),
    onChoose(option) {
      setOpen(false);
      onChange(option.value);
    },
  };
  const noneLabel = wording.t('common.all');
  return (
    <>
      <Chip
        opensMenu
        label={chosen?.label ?? label}
        isChosen={value !== null}
        onPress={() => setOpen(true)}
      />
      {isOpen &&
        (source ? (
          <RecordPicker {...picker} source={source} noneLabel={noneLabel} />
        ) : (
          <OptionPicker {...picker} options={[{ value: null, label: noneLabel }, ...options]} />
        ))}
    </>
  );
}

/** One row of chips: a `menus` chip for each filter with many values, then `presets`, of which one is chosen. */
export function FilterBar({ presets = [], menus = [], chosen, onChange }) {
  const { t } = useWording();
  const isWide = useIsWide();
  const scroller = useRef(null);
  const options = presets.length > 0 ? [{ value: null, label: t('common.all') }, ...presets] : [];

  // A filter set from elsewhere, such as the dashboard, may lie beyond the edge.
  const reveal = ({ nativeEvent: { layout } }) =>
    scroller.current?.scrollTo({ x: Math.max(layout.x - 120, 0) });

  const chips = (
    <Row wrap={isWide} gap={6} style={{ rowGap: 0 }}>
      {menus.map((menu) => (
        <MenuChip
          key={menu.name}
          menu={menu}
          value={chosen[menu.name]}
          onChange={(value) => onChange({ [menu.name]: value })}
        />
      ))}
      {options.map(({ value, label }) => (
        <View key={String(value)} onLayout={value && value === chosen.preset ? reveal : undefined}>
          <Chip
            label={label}
            isChosen={value === (chosen.preset ?? null)}
            onPress={() => onChange({ preset: value })}
          />
        </View>
      ))}
    </Row>
  );
  if (isWide) return chips;
  return (
    <Strip key={chosen.openedAt} ref={scroller}>
      {chips}
    </Strip>
  );
}

/** A preset for each value of one filter. */
export const presetsOf = (filter, options) =>
  options.map((option) => ({ ...option, filters: { [filter]: option.value } }));
