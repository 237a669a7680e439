import type { ReactElement } from 'react';

import { NotificationsDeniedSheet } from '@/components/NotificationsDeniedSheet';
import { TabScreen } from '@/components/TabScreen';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlace } from '@/state/usePlace';
import { useReminderToggle } from '@/state/useReminderToggle';

import { EventList } from './EventList';

export function SkyScreen(): ReactElement {
  const { t } = useLocalizer();
  const place = usePlace();
  const { toggleReminder, deniedPrompt } = useReminderToggle();
  return (
    <TabScreen
      icon="telescope"
      title={t('sky.title')}
      subtitle={t('sky.subtitle', { place: place.label })}
    >
      <EventList onToggleReminder={toggleReminder} />
      {deniedPrompt && <NotificationsDeniedSheet {...deniedPrompt} />}
    </TabScreen>
  );
}
