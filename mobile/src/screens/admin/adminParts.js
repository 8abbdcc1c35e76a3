import { Badge, Status } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';

export function ActiveBadge({ active }) {
  const { t } = useWording();
  return <Badge tone={active ? 'green' : 'red'} label={t(active ? 'field.active' : 'admin.deactivated')} />;
}

export function UserBadge({ user }) {
  const { t } = useWording();
  if (!user.active) return <ActiveBadge active={false} />;
  return user.pending ? (
    <Badge tone="amber" label={t('admin.pending')} />
  ) : (
    <Status of="role" value={user.role} />
  );
}

/** Deactivates, reactivates or deletes a user or a company. `warning` says what deactivating does. */
export function Removal({ service, record: { id, name, active, version }, warning }) {
  const { t } = useWording();
  const { run, isBusy } = useAction();
  const switching = service.save(id, { active: !active, version });
  const ask = active && { title: name, message: warning, action: t('common.confirm'), isDestructive: true };
  return (
    <>
      <Button
        writes
        label={t(active ? 'admin.deactivate' : 'admin.reactivate')}
        isBusy={isBusy}
        onPress={() => run(switching, { ask })}
      />
      <DeleteButton
        label={t('common.delete')}
        name={name}
        request={service.remove(id)}
        deactivation={active && switching}
      />
    </>
  );
}
