import { mayWithdraw } from '@outturn/domain/cargoes/rules';
import { isOpen } from '@outturn/domain/cargoes/stages';
import { isMissing, mayOpen } from '@outturn/domain/documents/rules';
import { MAX_DOCUMENT_BYTES } from '@outturn/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount, useMay } from '../../account';
import { LabelledBar } from '../../components/bars';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { OptionPicker } from '../../components/pickers';
import { useUpload } from '../../hooks/useUpload';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { usePlatform } from '../../runtime';
import { documents } from '../../services/cargoes';

/** What staff can do to a document, as menu options that each have their `act`. */
function useChoices(cargo, document, upload) {
  const { t } = useWording();
  const { files } = usePlatform();
  const navigation = useNavigation();
  const { run } = useAction();

  const sources = Object.entries(files.documentSources).map(([value, choose]) => ({
    value,
    label: t(document.fileName ? `otherFile.${value}` : `fileSource.${value}`),
    act: () =>
      run(
        async (write) => {
          const file = await choose();
          return upload.send(file, (onProgress) => write(documents.upload(document, file, onProgress)));
        },
        { done: t('document.attached') },
      ),
  }));
  const removal = (value, label) => ({
    value,
    label,
    act: () =>
      run(documents[value](document), {
        ask: {
          title: label,
          message: t('common.cannotUndo'),
          action: t('common.confirm'),
          isDestructive: true,
        },
      }),
  });
  const edit = {
    value: 'edit',
    label: t('document.edit'),
    act: () => navigation.navigate('DocumentForm', { id: cargo.id, documentId: document.id }),
  };
  const others = [
    document.fileName && removal('removeFile', t('document.removeFile')),
    isOpen(cargo) ? edit : removal('remove', t('document.remove')),
  ];
  return { sources, all: [...sources, ...others.filter(Boolean)] };
}

function Actions({ cargo, document, title, upload }) {
  const { t } = useWording();
  const { Menu = OptionPicker } = usePlatform();
  const { sources, all } = useChoices(cargo, document, upload);
  const [menu, setMenu] = useState(null);

  function onChoose({ act }) {
    setMenu(null);
    act();
  }
  return (
    <Row gap={0}>
      {!document.fileName && (
        <Button
          writes
          kind="link"
          label={t('document.upload')}
          name={`${t('document.upload')}: ${title}`}
          onPress={() => (sources.length > 1 ? setMenu(sources) : sources[0].act())}
        />
      )}
      {mayWithdraw(cargo, document) && (
        <Button
          writes
          kind="bare"
          iconOnly
          icon="ellipsis-horizontal"
          label={`${t('common.more')}: ${title}`}
          onPress={() => setMenu(all)}
        />
      )}
      {menu && <Menu title={title} options={menu} onChoose={onChoose} onClose={() => setMenu(null)} />}
    </Row>
  );
}

export function DocumentRow({ cargo, document }) {
  const { t } = useWording();
  const { files } = usePlatform();
  const { user, send } = useAccount();
  const { run, isBusy: isOpening } = useAction();
  const upload = useUpload(MAX_DOCUMENT_BYTES);
  const { fileName, required, dueAt } = document;
  const title = document.title ?? t(`documentType.${document.type}`);
  const canOpen = fileName && mayOpen(user, document);
  const open = () => !isOpening && run(() => files.open(document, () => send(documents.download(document))));

  function state() {
    if (isOpening) return t('common.loading');
    if (fileName) return canOpen ? fileName : t('document.financeOnly');
    return dotted(
      t(required ? 'document.missing' : 'form.optional'),
      dueAt && t('common.due', { date: { date: dueAt } }),
    );
  }

  return (
    <Column gap={0}>
      <LinkRow
        icon={fileName ? 'checkmark' : 'document-outline'}
        tone={fileName ? 'green' : isMissing(document) ? 'amber' : undefined}
        title={title}
        detail={state()}
        onPress={canOpen && open}
        action={
          useMay('writeOperations') && (
            <Actions cargo={cargo} document={document} title={title} upload={upload} />
          )
        }
      />
      {upload.progress && (
        <Column style={{ paddingBottom: 12 }}>
          <LabelledBar {...upload.progress} />
        </Column>
      )}
    </Column>
  );
}
