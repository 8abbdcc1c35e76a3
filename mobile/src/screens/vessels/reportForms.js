import { OPEN_STAGES } from '@outturn/domain/cargoes/stages';
import { newMilestone, newPosition } from '@outturn/domain/vessels/schemas';
import { MILESTONE_KINDS } from '@outturn/domain/vocabulary';
import { aboutRecord } from '../../forms/aboutRecord';
import { ChoiceField, RecordField } from '../../forms/choiceFields';
import { WhenField } from '../../forms/dateFields';
import { FieldPair } from '../../forms/Field';
import { FormScreen } from '../../forms/FormScreen';
import { CoordinateField, NumberField, TextField } from '../../forms/textFields';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { cargoes } from '../../services/cargoes';
import { vessels } from '../../services/vessels';

export const PositionForm = aboutRecord(vessels.one, function Position({ record: { id, name } }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t('vessel.addPosition')}
      subtitle={name}
      schema={newPosition}
      values={pick(null, 'lat lon speedKn heading reportedAt')}
      request={(body) => vessels.addPosition(id, body)}
    >
      <FieldPair>
        <CoordinateField name="lat" />
        <CoordinateField name="lon" />
        <NumberField optional name="speedKn" unit="kn" />
        <NumberField optional name="heading" unit="°" />
      </FieldPair>
      <WhenField name="reportedAt" />
    </FormScreen>
  );
});

export const MilestoneForm = aboutRecord(vessels.one, function Milestone({ record: { id, name } }) {
  const { t, optionsOf } = useWording();
  const aboard = usePages(cargoes.list({ vesselId: id, stage: OPEN_STAGES })).data;
  const readers = [...new Set(aboard?.map(({ companyName }) => companyName))];
  const ask = ({ cargoId, note }) =>
    note &&
    !cargoId &&
    (!aboard || readers.length > 1) && {
      title: t('vessel.sharedNoteTitle'),
      message: t(aboard ? 'vessel.sharedNote' : 'vessel.followersRead', { readers }),
      action: t('form.saveAnyway'),
    };
  return (
    <FormScreen
      title={t('vessel.addMilestone')}
      subtitle={name}
      schema={newMilestone}
      values={pick(null, 'kind cargoId at note')}
      request={(body) => vessels.addMilestone(id, body)}
      ask={ask}
    >
      {({ cargoId }) => (
        <>
          <ChoiceField
            name="kind"
            label={t('vessel.milestone')}
            options={optionsOf('milestone', MILESTONE_KINDS)}
          />
          <RecordField
            name="cargoId"
            of="cargo"
            filters={{ vesselId: id }}
            noneLabel={t('vessel.wholeVessel')}
          />
          <WhenField name="at" />
          <TextField
            optional
            multiline
            name="note"
            hint={t(cargoId ? 'form.customerReads' : 'vessel.followersRead')}
          />
        </>
      )}
    </FormScreen>
  );
});
