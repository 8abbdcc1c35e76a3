import { isOpen } from '@outturn/domain/cargoes/stages';
import { isMissing, mayOpen } from '@outturn/domain/documents/rules';
import { MAX_DOCUMENT_BYTES } from '@outturn/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount, useMay } from '../../account';
import { LabelledBar } from '../../components/bars';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormLink } from '../../components/FormLink';
import { Column, Row, Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { OptionPicker } from '../../components/pickers';
import { Text } from '../../components/Text';
import { useUpload } from '../../hooks/useUpload';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { usePlatform } from '../../runtime';
import { documents } from '../../services/cargoes';

function DocumentRow({ cargo, document }) {
  const { t, optionsOf } = useWording();
  const { files } = usePlatform();
  const { user, send } = useAccount();
  const navigation = useNavigation();
  const mayWrite = useMay('writeOperations');
  const { run } = useAction();
  const upload = useUpload(MAX_DOCUMENT_BYTES);
  const [menu, setMenu] = useState(null);

  const { fileName, dueAt } = document;
  const title = document.title ?? t(`documentType.${document.type}`);
  const sources = optionsOf('fileSource', Object.keys(files.documentSources));

  const attachFrom = (source) =>
    run(
      async (write) => {
        const file = await files.documentSources[source]().finally(() => setMenu(null));
        return upload.send(file, (onProgress) => write(documents.upload(document, file, onProgress)));
      },
      { done: t('document.attached') },
    );

  function onChoose({ value }) {
    if (value !== 'edit') return attachFrom(value);
    setMenu(null);
    return navigation.navigate('DocumentForm', { id: cargo.id, documentId: document.id });
  }

  const canOpen = fileName && mayOpen(user, document);
  const state = fileName
    ? canOpen
      ? fileName
      : t('document.financeOnly')
    : dotted(
        t(document.required ? 'document.missing' : 'form.optional'),
        dueAt && t('common.due', { date: { date: dueAt } }),
      );

  return (
    <Column gap={0}>
      <LinkRow
        icon={fileName ? 'checkmark' : 'document-outline'}
        tone={fileName ? 'green' : isMissing(document) ? 'amber' : undefined}
        title={title}
        detail={state}
        onPress={canOpen && (() => run(() => files.open(document, () => send(documents.download(document)))))}
        action={
          mayWrite &&
          (!fileName || isOpen(cargo)) && (
            <Row gap={0}>
              {!fileName && (
                <Button
                  writes
                  kind="link"
                  label={t('document.upload')}
                  name={`${t('document.upload')}: ${title}`}
                  onPress={() => (sources.length > 1 ? setMenu(sources) : attachFrom(sources[0].value))}
                />
              )}
              {isOpen(cargo) && (
                <Button
                  writes
                  kind="bare"
                  iconOnly
                  icon="ellipsis-horizontal"
                  label={`${t('common.more')}: ${title}`}
                  onPress={() => setMenu([...sources, { value: 'edit', label: t('document.edit') }])}
                />
              )}
            </Row>
          )
        }
      />
      {upload.progress && (
        <Column style={{ paddingBottom: 12 }}>
          <LabelledBar {...upload.progress} />
        </Column>
      )}
      {menu && (
        <OptionPicker title={title} options={menu} onChoose={onChoose} onClose={() => setMenu(null)} />
      )}
    </Column>
  );
}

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
        <Ruled>
          {cargo.documents.map((document) => (
            <DocumentRow key={document.id} cargo={cargo} document={document} />
          ))}
        </Ruled>
      )}
    </Card>
  );
}
