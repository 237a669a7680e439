import type { Settings } from '@/domain/settings/settings';

import type { Runtime } from './runtime';

export async function updateSettings(
  { database }: Runtime,
  changes: Partial<Settings>,
): Promise<void> {
  await database.settings.update((settings) => ({ ...settings, ...changes }));
}
