import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Column, Row } from '../components/layout';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';
import { colour, corner, fill } from '../theme';
import { FieldPair } from './Field';

/** Rows that can be added and removed. `children(prefix)` gives a row's two fields. */
export function RowsField({ name, blank, addLabel, fewest = 0, isShort, children }) {
  const { t } = useWording();
  const { fields, append, remove } = useFieldArray({ name });
  const error = useFormState({ name }).errors[name];
  const message = error?.root?.message ?? error?.message;

  return (
    <Column gap={8}>
      <Text kind="label">{t(`field.${name}`)}</Text>
      {fields.map(({ id }, index) => (
        <Row
          key={id}
          gap={0}
          align="flex-start"
          style={{ padding: 12, borderRadius: corner.control, backgroundColor: colour.canvas }}
        >
          <View style={fill}>
            <FieldPair isShort={isShort}>{children(`${name}.${index}`)}</FieldPair>
          </View>
          {fields.length > fewest && (
            <View style={{ marginTop: 24, marginRight: -8 }}>
              <Button
                kind="bare"
                iconOnly
                icon="trash-outline"
                label={t('form.removeRow', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </Row>
      ))}
      {message && (
        <Text role="alert" kind="smallStrong" tone="red">
          {message}
        </Text>
      )}
      <Button icon="add" label={addLabel} onPress={() => append(blank)} />
    </Column>
  );
}
