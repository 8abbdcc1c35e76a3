import { latestQty } from '@outturn/domain/cargoes/quantities';
import { id } from '@outturn/domain/fields';
import { minus, plus, sum } from '@outturn/domain/numbers/exact';
import { fitProblem, mostThatFits, ownerOf, signedQty } from '@outturn/domain/tanks/movements';
import { withSpace } from '@outturn/domain/tanks/rules';
import { newMovement } from '@outturn/domain/tanks/schemas';
import { DIRECTIONS } from '@outturn/domain/vocabulary';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ChoiceField, CustomerField, RecordField } from '../../forms/choiceFields';
import { WhenField } from '../../forms/dateFields';
import { FormScreen } from '../../forms/FormScreen';
import { NumberField } from '../../forms/textFields';
import { usePages, useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { cargoes } from '../../services/cargoes';
import { tanks } from '../../services/tanks';
import { Level } from './tankParts';

const schema = newMovement.extend({ tankId: id });

/** How much of a cargo is left to move: what is not yet in any tank, or what lies in this one. */
function useLeftOf(cargo, tank, direction) {
  const holdings = usePages(cargo && cargoes.tanks(cargo.id)).data;
  if (!cargo || !holdings) return Infinity;
  if (direction === 'out') return Number(holdings.find(({ tankId }) => tankId === tank.id)?.heldQty ?? 0);
  return Math.max(
    0,
    minus(Math.max(latestQty(cargo), cargo.dischargedQty), sum(holdings.map(({ heldQty }) => heldQty))),
  );
}

function Preview({ tank, cargo, ownerId, movement, onFill }) {
  const { t, problemText } = useWording();
  const { errors } = useFormState({ name: 'qty' });
  const stock = tank.owners.find(({ companyId }) => companyId === ownerId)?.stock ?? 0;
  const extremes = { highestLevel: tank.balance, lowestStock: stock, stock };
  const left = useLeftOf(cargo, tank, movement.direction);
  const most = Math.min(left, mostThatFits(tank, movement.direction, extremes));
  const problem = fitProblem(tank, movement, extremes);

  return (
    <Card
      label={t(problem ? 'tank.level' : 'movement.afterwards')}
      aside={
        most > 0 && (
          <Button
            kind="link"
            label={t('movement.most', { qty: { qty: most, unit: tank.unit } })}
            onPress={() => onFill(most)}
          />
        )
      }
    >
      <Level
        tank={problem ? tank : withSpace({ ...tank, balance: plus(tank.balance, signedQty(movement)) })}
      />
      {problem && !errors.qty && <Notice tone="amber" text={problemText(problem)} />}
      {!problem && movement.qty > left && (
        <Notice
          tone="amber"
          text={t(`movementBeyond.${movement.direction}`, {
            cargo: cargo.reference,
            left: { qty: left, unit: tank.unit },
          })}
        />
      )}
    </Card>
  );
}

function Fields({ values: { tankId, cargoId, companyId, direction, qty }, set }) {
  const { t, optionsOf } = useWording();
  const tank = useRead(tanks.one(tankId)).data;
  const cargo = useRead(cargoes.one(cargoId)).data;
  const ownerId = tank && ownerOf(tank, cargo, companyId);
  const forgetOwner = () => set({ companyId: null });

  return (
    <>
      <ChoiceField name="direction" options={optionsOf('direction', DIRECTIONS)} />
      <RecordField
        name="tankId"
        label={t('record.Tank')}
        of="tank"
        filters={cargo && { ...pick(cargo, 'product unit'), usableBy: cargo.companyId }}
        onPick={forgetOwner}
      />

      <RecordField
        optional
        name="cargoId"
        of="cargo"
        filters={pick(tank, 'product unit companyId')}
        onPick={forgetOwner}
      />
      {tank && !tank.companyId && !cargoId && <CustomerField label={t('field.ownerId')} filters={{}} />}
      <NumberField name="qty" unit={tank?.unit ?? cargo?.unit} />
      {ownerId && (
        <Preview
          tank={tank}
          cargo={cargo}
          ownerId={ownerId}
          movement={{ direction, qty: qty ?? 0 }}
          onFill={(most) => set({ qty: most })}
        />
      )}
      <WhenField name="at" />
    </>
  );
}

export function MovementForm({ route }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t('movement.new')}
      schema={schema}
      values={{
        ...pick(route.params, 'tankId cargoId'),
        direction: 'in',
        qty: null,
        companyId: null,
        at: null,
      }}
      request={({ tankId, ...body }) => tanks.move(tankId, body)}
    >
      {(values, { set }) => <Fields values={values} set={set} />}
    </FormScreen>
  );
}
