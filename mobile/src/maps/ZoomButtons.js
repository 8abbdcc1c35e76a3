import { Button } from '../components/Button';
import { useWording } from '../i18n/wording';
import { usePlatform } from '../runtime';

export function ZoomButtons({ chart }) {
  const { t } = useWording();
  if (!usePlatform().MapSurface) return null;
  return (
    <>
      <Button iconOnly icon="add" label={t('map.zoomIn')} onPress={() => chart.current?.zoomBy(1)} />
      <Button iconOnly icon="remove" label={t('map.zoomOut')} onPress={() => chart.current?.zoomBy(-1)} />
    </>
  );
}
