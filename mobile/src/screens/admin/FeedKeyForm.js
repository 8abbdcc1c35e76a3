import { naming } from '@outturn/domain/people/schemas';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { FormFrame } from '../../forms/FormFrame';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { usePlatform } from '../../runtime';
import { feedKeys } from '../../services/people';

export function FeedKeyForm({ navigation }) {
  const { t } = useWording();
  const { apiUrl } = usePlatform();
  const [issued, setIssued] = useState(null);

  if (!issued) {
    return (
      <FormScreen
        title={t('admin.newKey')}
        schema={naming}
        values={{ name: null }}
        request={feedKeys.issue}
        onSaved={setIssued}
        submits={[{ label: t('admin.newKey') }]}
      >
        <TextField autoFocus name="name" hint={t('admin.keyHint')} />
      </FormScreen>
    );
  }

  const copy = async () => (await setStringAsync(issued.key)) && toast.done(t('admin.copied'));
  return (
    <FormFrame
      title={issued.name}
      actions={
        <>
          <Button grow label={t('common.done')} onPress={() => navigation.goBack()} />
          <Button grow kind="primary" icon="copy-outline" label={t('admin.copyKey')} onPress={copy} />
        </>
      }
    >
      <Notice tone="amber" text={t('admin.shownOnce')} />
      <Card>
        <Text selectable kind="digits">
          {issued.key}
        </Text>
      </Card>
      <Text selectable kind="small">
        {t('admin.keyUse', { url: `${apiUrl}/api/positions` })}
      </Text>
    </FormFrame>
  );
}
