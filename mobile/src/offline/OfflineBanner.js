import { Icon } from '../components/Icon';
import { Row } from '../components/layout';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';
import { GUTTER, tones } from '../theme';

export function OfflineBanner({ updatedAt }) {
  const { t } = useWording();
  return (
    <Row
      role="status"
      wrap
      gap={8}
      style={{ backgroundColor: tones.amber.fill, paddingHorizontal: GUTTER, paddingVertical: 10, rowGap: 0 }}
    >
      <Icon name="cloud-offline-outline" tone="amber" size={16} />
      <Text kind="smallStrong" tone="amber">
        {t('failure.offline')}
      </Text>
      {updatedAt > 0 && (
        <Text kind="small" tone="amber">
          {t('common.lastUpdated', { at: { instant: updatedAt } })}
        </Text>
      )}
    </Row>
  );
}
