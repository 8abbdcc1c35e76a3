import { DOCUMENT_TYPES } from '@outturn/domain/vocabulary';
import { useFieldArray } from 'react-hook-form';
import { Column, Ruled } from '../../components/layout';
import { Toggle } from '../../components/Toggle';
import { DateField } from '../../forms/dateFields';
import { Labelled } from '../../forms/Labelled';
import { useWording } from '../../i18n/wording';

export const requiredDocument = (type) => ({ type, required: true, dueAt: null });

export function ChecklistField() {
  const { t } = useWording();
  const { fields, append, remove } = useFieldArray({ name: 'documents' });
  return (
    <Labelled label={t('document.checklist')}>
      <Ruled isOpened>
        {DOCUMENT_TYPES.filter((type) => type !== 'other').map((type) => {
          const index = fields.findIndex((field) => field.type === type);
          return (
            <Column key={type} gap={0} style={{ paddingBottom: index >= 0 ? 16 : 0 }}>
              <Toggle
                label={t(`documentType.${type}`)}
                isOn={index >= 0}
                onChange={(isOn) =>
                  isOn ? append(requiredDocument(type), { shouldFocus: false }) : remove(index)
                }
              />
              {index >= 0 && <DateField key={index} optional name={`documents.${index}.dueAt`} />}
            </Column>
          );
        })}
      </Ruled>
    </Labelled>
  );
}
