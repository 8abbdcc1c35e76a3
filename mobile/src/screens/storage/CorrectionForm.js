import { signedQty } from '@outturn/domain/tanks/movements';
import { correction } from '@outturn/domain/tanks/schemas';
import { Card } from '../../components/Card';
import { Pair } from '../../components/facts';
import { aboutRecord } from '../../forms/aboutRecord';
import { WithRecord } from '../../forms/FormFrame';
import { FormScreen } from '../../forms/FormScreen';
import { NumberField, ReasonField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { tanks } from '../../services/tanks';

export const CorrectionForm = aboutRecord(tanks.movement, function Correction({ record: movement }) {
  const { t, format } = useWording();
  const ask = ({ qty }) =>
    !qty && {
      title: t('movement.reverseTitle'),
      message: t('movement.reverseMessage'),
      action: t('common.reverse'),
      isDestructive: true,
    };
  return (
    <WithRecord request={tanks.one(movement.tankId)}>
      {({ name, terminalName, unit }) => (
        <FormScreen
          title={t('movement.correct')}
          subtitle={dotted(name, terminalName)}
          schema={correction}
          values={{ qty: null, reason: null }}
          request={(body) => tanks.correct(movement, body)}
          ask={ask}
        >
          <Card label={t('movement.asRecorded')}>
            <Pair
              title={format.signedQuantity(signedQty(movement), unit)}
              detail={dotted(format.instant(movement.at), movement.companyName, movement.cargoReference)}
            />
          </Card>
          <NumberField
            autoFocus
            optional
            name="qty"
            label={t('movement.rightQty')}
            unit={unit}
            hint={t('movement.rightQtyHint')}
          />
          <ReasonField />
        </FormScreen>
      )}
    </WithRecord>
  );
});
