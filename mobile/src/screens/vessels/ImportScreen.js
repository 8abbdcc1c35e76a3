import { inMegabytes, MAX_FEED_BYTES } from '@outturn/domain/limits';
import { DATE_ORDERS } from '@outturn/domain/vocabulary';
import { useState } from 'react';
import { LabelledBar } from '../../components/bars';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pair, ValueRow } from '../../components/facts';
import { Ruled } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { FormFrame } from '../../forms/FormFrame';
import { useUpload } from '../../hooks/useUpload';
import { useWrite } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { usePlatform } from '../../runtime';
import { vessels } from '../../services/vessels';

function Report({ report }) {
  const { t, format } = useWording();
  return (
    <>
      <Card label={t('feed.rows')}>
        <Ruled>
          {['stored', 'repeated', 'unknown', 'skipped'].map((outcome) => (
            <ValueRow
              key={outcome}
              kind="digits"
              label={t(`feedOutcome.${outcome}`)}
              value={format.number(report[outcome])}
            />
          ))}
        </Ruled>
      </Card>
      {report.problems.length > 0 && (
        <Card label={t('feed.firstProblems')}>
          {report.problems.map(({ line, message }) => (
            <Pair key={line} kind="body" title={message} detail={t('feed.line', { line })} />
          ))}
        </Card>
      )}
    </>
  );
}

export function ImportScreen({ navigation }) {
  const { t, errorText } = useWording();
  const { files } = usePlatform();
  const write = useWrite();
  const upload = useUpload(MAX_FEED_BYTES);
  const [{ file, report, error }, setOutcome] = useState({});

  const send = (chosen, dateOrder) =>
    upload.send(chosen, async (onProgress) => {
      setOutcome({ file: chosen });
      try {
        setOutcome({
          file: chosen,
          report: await write(vessels.importPositions(chosen, dateOrder, onProgress)),
        });
      } catch (cause) {
        setOutcome({ file: chosen, error: cause });
      }
    });

  const needsOrder = error?.code === 'feedDateOrder';
  const actions = needsOrder ? (
    DATE_ORDERS.map((order) => (
      <Button key={order} writes grow label={t(`dateOrder.${order}`)} onPress={() => send(file, order)} />
    ))
  ) : (
    <>
      <Button
        writes
        grow
        kind={report ? 'outline' : 'primary'}
        label={t(file ? 'feed.chooseAnother' : 'fileSource.file')}
        isBusy={Boolean(upload.progress)}
        onPress={async () => send(await files.chooseFeed())}
      />
      {report && <Button grow kind="primary" label={t('common.done')} onPress={() => navigation.goBack()} />}
    </>
  );

  return (
    <FormFrame title={t('feed.title')} actions={actions}>
      {file ? (
        <Text kind="strong">{file.name}</Text>
      ) : (
        <Text tone="secondary">{t('feed.explanation', { megabytes: inMegabytes(MAX_FEED_BYTES) })}</Text>
      )}
      {upload.progress && <LabelledBar {...upload.progress} />}
      {error && <Notice tone={needsOrder ? 'amber' : 'red'} text={errorText(error)} />}
      {report && <Report report={report} />}
    </FormFrame>
  );
}
