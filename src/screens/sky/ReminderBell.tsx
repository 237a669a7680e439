import type { ReactElement } from 'react';

import { playHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { useLocalizer } from '@/hooks/useLocalizer';

interface ReminderBellProps {
  eventName: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ReminderBell({ eventName, isOn, onChange }: ReminderBellProps): ReactElement {
  const { t } = useLocalizer();

  function toggleBell(): void {
    playHaptic('light');
    onChange(!isOn);
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={t('sky.reminder.toggle', { name: eventName })}
      icon={isOn ? 'notifications' : 'notifications-outline'}
      isActive={isOn}
      onPress={toggleBell}
    />
  );
}
