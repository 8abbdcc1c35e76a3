import { isOpen } from '@outturn/domain/cargoes/stages';
import { newDocument } from '@outturn/domain/documents/schemas';
import { DOCUMENT_TYPES } from '@outturn/domain/vocabulary';
import { DeleteButton } from '../../components/DeleteButton';
import { aboutRecord } from '../../forms/aboutRecord';
import { ChoiceField, ToggleField } from '../../forms/choiceFields';
import { DateField } from '../../forms/dateFields';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { cargoes, documents } from '../../services/cargoes';
import { cargoTitle } from './cargoParts';

export const DocumentForm = aboutRecord(cargoes.one, function Document({ record: cargo, params }) {
  const { t, optionsOf } = useWording();
  const document = cargo.documents.find(({ id }) => id === params.documentId);
  const title = document ? t(`documentType.${document.type}`) : t('document.new');
  return (
    <FormScreen
      title={title}
      subtitle={cargoTitle(cargo)}
      schema={newDocument}
      record={document}
      values={pick(document, 'type title required dueAt', { required: false })}
      request={(body) => documents.save(document ?? { cargoId: cargo.id }, body)}
    >
      {!document && <ChoiceField name="type" options={optionsOf('documentType', DOCUMENT_TYPES)} />}
      <TextField optional name="title" />
      {isOpen(cargo) && <ToggleField name="required" detail={t('document.blocksDelivery')} />}
      {isOpen(cargo) && (
        <DateField optional name="dueAt" hint={t('document.deadlineHint', { port: cargo.loadPortName })} />
      )}
      {document && (
        <DeleteButton
          label={t('document.remove')}
          name={document.title ?? title}
          request={documents.remove(document)}
        />
      )}
    </FormScreen>
  );
});
