import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Ruled } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { passkeys } from '../../services/profile';
import { KeyRow } from './KeyRow';
import { useAddPasskey } from './useAddPasskey';

export function PasskeysCard() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { add, isBusy, isSupported } = useAddPasskey();
  const row = (passkey) => (
    <KeyRow
      key={passkey.id}
      of={passkey}
      onPress={() => navigation.navigate('PasskeyForm', { id: passkey.id, name: passkey.name })}
    />
  );
  return (
    <Card
      label={t('passkey.all')}
      aside={
        isSupported && <Button writes kind="link" label={t('passkey.add')} isBusy={isBusy} onPress={add} />
      }
    >
      <ShortList
        query={usePages(passkeys.list())}
        emptyText={t(isSupported ? 'passkey.explanation' : 'passkey.unsupported')}
      >
        {(items) => <Ruled>{items.map(row)}</Ruled>}
      </ShortList>
    </Card>
  );
}
