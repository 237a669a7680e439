import { addDays } from '@/domain/time';
import { locateDevice } from '@/usecases/changePlace';
import { loadStorage } from '@/usecases/loadStorage';
import type { Runtime } from '@/usecases/runtime';
import { updateSettings } from '@/usecases/updateSettings';

import { devSettings } from './devSettings';
import { fillAlbum, getToday, playDays } from './seedAlbum';

async function skipOnboarding(runtime: Runtime): Promise<void> {
  if (runtime.database.settings.getState().onboarded) return;
  const place = await locateDevice(runtime);
  if (typeof place === 'string') return;
  await runtime.database.place.update(() => place);
  await updateSettings(runtime, { onboarded: true });
}

/** Applies the `days` and `album` settings to storage before the app mounts. */
export async function prepareDevState(runtime: Runtime): Promise<void> {
  if (!(await loadStorage(runtime))) return;
  const { days, album, date } = devSettings.getState();
  const lastOpenedDate = runtime.database.album.getState().lastOpenedPack?.date;

  // Played days lie in the future after a reload, so the clock resumes after them.
  if (!date && lastOpenedDate && lastOpenedDate > getToday(runtime)) {
    devSettings.setState({ date: addDays(lastOpenedDate, 1) });
  }
  if (days !== undefined || album) await skipOnboarding(runtime);
  if (days && !lastOpenedDate) await playDays(runtime, addDays(getToday(runtime), -days), days);
  if (album) await fillAlbum(runtime);
}
