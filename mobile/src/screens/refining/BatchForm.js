import { hasUnusualYield, withBatchFigures } from '@outturn/domain/batches/rules';
import { batchEdit, newBatch } from '@outturn/domain/batches/schemas';
import { latestQty } from '@outturn/domain/cargoes/quantities';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Facts } from '../../components/facts';
import { RecordField } from '../../forms/choiceFields';
import { FieldPair } from '../../forms/Field';
import { WithRecord } from '../../forms/FormFrame';
import { FormScreen } from '../../forms/FormScreen';
import { RowsField } from '../../forms/RowsField';
import { NumberField, ReasonField, TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { pick } from '../../lib/pick';
import { batches } from '../../services/batches';
import { cargoes } from '../../services/cargoes';

const figuresOf = ({ plannedIntake, crudeIntake, outputs }) =>
  withBatchFigures({
    plannedIntake,
    crudeIntake: crudeIntake ?? 0,
    outputs: outputs.filter(({ qty }) => qty),
  });

/** A first batch usually takes the whole cargo. */
const usualIntake = (cargo) => (cargo && !cargo.batchId ? latestQty(cargo) : null);

function Figures({ batch, cargo }) {
  const { t, format } = useWording();
  const [unit, setUnit] = useState((batch ?? cargo)?.unit);
  const isCompleted = batch?.status === 'completed';

  const ask = (values) =>
    hasUnusualYield({ ...values, unit }) && {
      title: `${t('batch.yield')} ${format.percent(figuresOf(values).yield)}`,
      message: t('batch.unusualYield'),
      action: t('form.saveAnyway'),
    };

  return (
    <FormScreen
      title={t(batch ? (isCompleted ? 'batch.correct' : 'batch.update') : 'batch.new')}
      subtitle={batch && dotted(batch.reference, batch.grade)}
      schema={batch ? batchEdit : newBatch}
      record={batch}
      values={
        batch
          ? pick(batch, 'plannedIntake crudeIntake outputs reason')
          : {
              cargoId: cargo?.id ?? null,
              plannedIntake: usualIntake(cargo),
              crudeIntake: 0,
              outputs: [],
            }
      }
      request={(body) => batches.save(batch?.id, body)}
      ask={ask}
      opens={!batch && 'Batch'}
    >
      {(values, { set }) => {
        const { progress, outputQty, yield: yielded } = figuresOf(values);
        return (
          <>
            {!batch && (
              <RecordField
                name="cargoId"
                of="cargo"
                hint={t('batch.movesNoStock')}
                onPick={(picked) => {
                  setUnit(picked.unit);
                  if (!values.plannedIntake) set({ plannedIntake: usualIntake(picked) });
                }}
              />
            )}
            <FieldPair>
              <NumberField name="plannedIntake" unit={unit} />
              <NumberField name="crudeIntake" unit={unit} hint={t('cargo.runningTotal')} selectTextOnFocus />
            </FieldPair>
            <RowsField
              isShort
              name="outputs"
              blank={{ product: null, qty: null }}
              addLabel={t('batch.addOutput')}
            >
              {(row) => [
                <TextField key="product" name={`${row}.product`} />,
                <NumberField key="qty" name={`${row}.qty`} unit={unit} />,
              ]}
            </RowsField>
            {unit && (
              <Card>
                <Facts
                  facts={[
                    [t('cargo.progress'), format.percent(progress)],
                    [t('field.outputs'), format.quantity(outputQty, unit)],
                    [t('batch.yield'), format.percent(yielded)],
                  ]}
                />
              </Card>
            )}
            {isCompleted && <ReasonField />}
          </>
        );
      }}
    </FormScreen>
  );
}

export function BatchForm({ route: { params: { id, cargoId } = {} } }) {
  if (id) return <WithRecord request={batches.one(id)}>{(batch) => <Figures batch={batch} />}</WithRecord>;
  return <WithRecord request={cargoes.one(cargoId)}>{(cargo) => <Figures cargo={cargo} />}</WithRecord>;
}
