import { dischargeProblem, isUnusualLoad } from '@outturn/domain/cargoes/quantities';
import { sum } from '@outturn/domain/numbers/exact';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { NumberField } from '../../forms/textFields';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { cargoes } from '../../services/cargoes';

export function LoadedField({ cargo, ...field }) {
  const { t } = useWording();
  return (
    <NumberField
      name="loadedQty"
      unit={cargo.unit}
      hint={t('cargo.loadedHint', { nominated: { qty: cargo.nominatedQty, unit: cargo.unit } })}
      {...field}
    />
  );
}

export const loadQuestion = ({ unit, ...cargo }, { loadedQty, nominatedQty = cargo.nominatedQty }, t) =>
  loadedQty !== cargo.loadedQty &&
  isUnusualLoad({ nominatedQty, loadedQty }) && {
    title: t('cargo.loadTitle', { loaded: { qty: loadedQty, unit } }),
    message: t('cargo.loadQuestion', { nominated: { qty: nominatedQty, unit } }),
    action: t('form.saveAnyway'),
  };

/** Offers what tanks have received of the cargo, until any is drawn: a transfer between tanks would count twice. */
export function DischargedField({ cargo, value, onFill }) {
  const { t } = useWording();
  const holdings = usePages(cargoes.tanks(cargo.id)).data ?? [];
  const booked = sum(holdings.map(({ inQty }) => inQty));
  const isOffered =
    holdings.every(({ outQty }) => !outQty) &&
    booked > (value ?? 0) &&
    !dischargeProblem({ ...cargo, dischargedQty: booked });
  return (
    <Column gap={0}>
      <NumberField name="dischargedQty" unit={cargo.unit} hint={t('cargo.runningTotal')} selectTextOnFocus />
      {isOffered && (
        <Row style={{ marginBottom: -12 }}>
          <Button
            kind="link"
            label={t('cargo.useBooked', { qty: { qty: booked, unit: cargo.unit } })}
            onPress={() => onFill({ dischargedQty: booked })}
          />
        </Row>
      )}
    </Column>
  );
}
