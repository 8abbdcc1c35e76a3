import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { toast } from '../../components/Toasts';
import { useWording } from '../../i18n/wording';

/** Asks for the location only when pressed, and goes away if that is denied. */
export function CentreOnMe({ onLocated }) {
  const { t } = useWording();
  const [status, setStatus] = useState(null);
  const [isBusy, setBusy] = useState(false);

  useEffect(() => {
    getForegroundPermissionsAsync().then(
      // Android also says "denied" once a permission given for one time only has run out.
      (permission) =>
        setStatus(Platform.OS === 'android' && permission.canAskAgain ? 'undetermined' : permission.status),
      () => setStatus('denied'),
    );
  }, []);

  async function locate() {
    setBusy(true);
    try {
      const permission = await requestForegroundPermissionsAsync();
      setStatus(permission.status);
      if (!permission.granted) return;
      const { coords } = await getCurrentPositionAsync();
      onLocated([coords.latitude, coords.longitude]);
    } catch {
      toast.refused(t('map.noLocation'));
    } finally {
      setBusy(false);
    }
  }

  return (
    status &&
    status !== 'denied' && (
      <Button iconOnly icon="locate-outline" label={t('map.centreOnMe')} isBusy={isBusy} onPress={locate} />
    )
  );
}
