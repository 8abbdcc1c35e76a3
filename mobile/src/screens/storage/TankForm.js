import { newTank } from '@outturn/domain/tanks/schemas';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { aboutRecord } from '../../forms/aboutRecord';
import { CustomerField, ProductAndUnitFields } from '../../forms/choiceFields';
import { WhenField } from '../../forms/dateFields';
import { FieldPair } from '../../forms/Field';
import { FormScreen } from '../../forms/FormScreen';
import { NumberField, TextField } from '../../forms/textFields';
import { useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { tanks } from '../../services/tanks';

const MOST_SUGGESTIONS = 4;

function TerminalSuggestions({ typed, onPick }) {
  const known = new Set(useRead(tanks.terminals()).data?.items.map(({ terminalName }) => terminalName));
  const names = [...known].filter((name) => name.toLowerCase().includes(typed.toLowerCase()));
  if (names.length === 0 || known.has(typed)) return null;
  return (
    <Row wrap gap={6} style={{ marginVertical: -10, rowGap: 0 }}>
      {names.slice(0, MOST_SUGGESTIONS).map((name) => (
        <Chip key={name} label={name} isChosen={false} onPress={() => onPick(name)} />
      ))}
    </Row>
  );
}

export const TankForm = aboutRecord(tanks.one, function Tank({ record: tank }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t(tank ? 'tank.edit' : 'tank.new')}
      schema={newTank}
      record={tank}
      values={pick(
        tank,
        `terminalName name companyId product unit capacity${tank ? '' : ' balance ownerId openedAt'}`,
        { product: 'crude', unit: 'bbl' },
      )}
      request={(body) => tanks.save(tank?.id, body)}
      opens={!tank && 'Tank'}
    >
      {({ terminalName, companyId, unit, balance }, { set }) => (
        <>
          <TextField name="terminalName" autoCapitalize="words" />
          <TerminalSuggestions typed={terminalName ?? ''} onPick={(name) => set({ terminalName: name })} />
          <TextField name="name" label={t('tank.name')} />
          {tank?.hasMovements ? (
            <Notice text={t('refusal.tankServiceFixed')} />
          ) : (
            <>
              <ProductAndUnitFields />
              <CustomerField
                label={t('tank.dedicatedTo')}
                noneLabel={t('tank.nobody')}
                onPick={() => !tank && set({ ownerId: null })}
              />
            </>
          )}
          <FieldPair>
            <NumberField name="capacity" unit={unit} />
            {!tank && <NumberField optional name="balance" unit={unit} />}
            {balance > 0 && !companyId && <CustomerField name="ownerId" />}
          </FieldPair>
          {balance > 0 && <WhenField name="openedAt" />}
        </>
      )}
    </FormScreen>
  );
});
