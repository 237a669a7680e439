import type { Reminder } from '@/domain/reminders/reminder';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { setReminder } from '@/usecases/setReminder';

import { useAction, useObservable, useRuntime, type Action } from './RuntimeContext';

export function useReminders(): Reminder[] {
  return useObservable(useRuntime().database.reminders);
}

export function useSetReminder(): Action<[event: SkyEvent, isOn: boolean]> {
  return useAction(setReminder);
}
