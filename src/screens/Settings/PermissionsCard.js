import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryFailureNotice } from '../../components/QueryContent';
import { Tag } from '../../components/Tag';
import { useChangePermission } from '../../hooks/usePermissions';

const STATUS_TONES = { granted: 'secondary', denied: 'tertiary', undetermined: 'neutral' };

function PermissionRow({ permissionName, status, icon }) {
  const { t } = useTranslation();
  const changeMutation = useChangePermission();
  return (
    <ListRow
      title={t(`permissions.${permissionName}`)}
      description={status === 'denied' && t(`permissions.deniedHelp.${permissionName}`)}
      accessory={<Tag tone={STATUS_TONES[status]} label={t(`permissions.statuses.${status}`)} />}
      onPress={() => changeMutation.mutate({ permissionName, status })}
      icon={icon}
    />
  );
}

export function PermissionsCard({ permissionsQuery }) {
  const { t } = useTranslation();
  const { notifications, exactAlarms, calendar } = permissionsQuery.data ?? {};
  return (
    <RowCard title={t('permissions.title')}>
      <QueryFailureNotice query={permissionsQuery} />
      {notifications && (
        <PermissionRow
          icon="bell-badge-outline"
          permissionName="notifications"
          status={notifications}
        />
      )}
      {exactAlarms && (
        <PermissionRow icon="alarm" permissionName="exactAlarms" status={exactAlarms} />
      )}
      {calendar && (
        <PermissionRow icon="calendar-outline" permissionName="calendar" status={calendar} />
      )}
    </RowCard>
  );
}
