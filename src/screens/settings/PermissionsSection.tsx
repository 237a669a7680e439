import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePermissions } from '@/state/usePermissions';
import { useOpenSystemSettings } from '@/state/useSettings';

const PERMISSION_ROWS = [
  { name: 'location', icon: 'navigate' },
  { name: 'notifications', icon: 'notifications' },
] as const;

export function PermissionsSection(): ReactElement {
  const { t } = useLocalizer();
  const permissions = usePermissions();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <ListGroup title={t('settings.permissions.title')}>
      {PERMISSION_ROWS.map(({ name, icon }) => (
        <LinkRow
          key={name}
          isExternal
          icon={icon}
          tone={permissions?.[name] === 'granted' ? 'success' : 'neutral'}
          title={t(`settings.permissions.${name}`)}
          detail={t(`settings.permissions.${permissions?.[name] ?? 'loading'}`)}
          onPress={openSystemSettings}
        />
      ))}
    </ListGroup>
  );
}
