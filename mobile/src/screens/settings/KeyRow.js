import { LinkRow } from '../../components/LinkRow';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../i18n/wording';

/** A passkey or a feed key. */
export function KeyRow({ of: { name, lastUsedAt }, ...row }) {
  const { t } = useWording();
  const { ago } = useNow();
  return (
    <LinkRow
      icon="key-outline"
      title={name}
      detail={lastUsedAt ? t('common.lastUsed', { ago: ago(lastUsedAt) }) : t('common.neverUsed')}
      {...row}
    />
  );
}
