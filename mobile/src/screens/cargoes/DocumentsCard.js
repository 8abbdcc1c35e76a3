import { Card } from '../../components/Card';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { DocumentRow } from './DocumentRow';

export const DocumentRows = ({ cargo, documents }) => (
  <Ruled>
    {documents.map((document) => (
      <DocumentRow key={document.id} cargo={cargo} document={document} />
    ))}
  </Ruled>
);

export function DocumentsCard({ cargo }) {
  const { t } = useWording();
  return (
    <Card
      label={t('field.documents')}
      aside={<FormLink to="DocumentForm" params={{ id: cargo.id }} label={t('document.new')} />}
    >
      {cargo.documents.length === 0 ? (
        <Text tone="secondary">{t('document.empty')}</Text>
      ) : (
        <DocumentRows cargo={cargo} documents={cargo.documents} />
      )}
    </Card>
  );
}
