import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { DeviceLocationStatus } from '@/state/useDeviceLocation';
import { useOpenSystemSettings } from '@/state/useSettings';

/** Explains a failed attempt to locate the device, or renders nothing. */
export function LocationFailureNotice({
  status,
}: {
  status: DeviceLocationStatus | undefined;
}): ReactElement | null {
  const { t } = useLocalizer();
  const openSystemSettings = useOpenSystemSettings();
  const text = status === 'denied' || status === 'unavailable' ? t(`place.${status}`) : null;
  useAnnouncement(text);

  if (text === null) return null;
  const action = { label: t('common.openSystemSettings'), onPress: openSystemSettings };
  return (
    <Notice
      tone="info"
      icon="navigate-circle"
      text={text}
      action={status === 'denied' ? action : undefined}
    />
  );
}
