import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { addDays } from '@/domain/time';
import { runDailyJob } from '@/usecases/runDailyJob';
import type { Runtime } from '@/usecases/runtime';

import { CITY_COORDINATES, devSettings, type DevSettings } from '../devSettings';
import { WEATHER_MODES, WEATHER_SCENARIOS } from '../fakeWeather';
import { fillAlbum, getToday, playDays } from '../seedAlbum';
import { OptionRow } from './OptionRow';

interface Setting {
  title: string;
  key: keyof DevSettings;
  /** `undefined` selects the device's own value. */
  values: readonly (string | number | undefined)[];
}

const PERMISSIONS = [undefined, 'granted', 'denied'];

const SETTINGS: Setting[] = [
  { title: 'Hour', key: 'hour', values: [3, 4.99, 8.5, 13, 16, 19, 22, 23.99] },
  { title: 'Scenario', key: 'scenario', values: WEATHER_SCENARIOS },
  { title: 'Provider mode', key: 'mode', values: WEATHER_MODES },
  { title: 'Language', key: 'language', values: [undefined, 'en', 'de', 'fr'] },
  { title: 'Region', key: 'region', values: [undefined, 'DE', 'US'] },
  { title: 'Position', key: 'city', values: [undefined, ...Object.keys(CITY_COORDINATES)] },
  { title: 'Location permission', key: 'locationPermission', values: PERMISSIONS },
  { title: 'Notification permission', key: 'notificationPermission', values: PERMISSIONS },
  { title: 'Font scale', key: 'fontScale', values: [undefined, 1.3, 2] },
  { title: 'Contrast', key: 'contrast', values: [undefined, 'strong'] },
  { title: 'Motion', key: 'motion', values: [undefined, 'reduced'] },
];

export function DevControls({ runtime }: { runtime: Runtime }): ReactElement {
  const settings = useStore(devSettings);
  const today = getToday(runtime);

  async function changeSettings(changes: Partial<DevSettings>): Promise<void> {
    devSettings.setState(changes);
    // Discarding the built packs lets an unopened pack use the new scenario.
    if (changes.scenario)
      await runtime.database.packHistory.update((history) => ({ ...history, packs: [] }));
    await runDailyJob(runtime, 'userRefresh');
  }

  const playOptions = [1, 7, 30, 100, 365].map((dayCount) => ({
    label: String(dayCount),
    onPress: () => playDays(runtime, today, dayCount),
  }));
  const dateOptions = [-1, 1, 7, 30].map((dayCount) => ({
    label: `${dayCount > 0 ? '+' : ''}${dayCount} d`,
    onPress: () => changeSettings({ date: addDays(today, dayCount) }),
  }));

  return (
    <>
      <OptionRow
        title="Play days"
        options={[...playOptions, { label: 'all cards', onPress: () => fillAlbum(runtime) }]}
      />
      <OptionRow title={`Date ${today}`} options={dateOptions} />
      {SETTINGS.map(({ title, key, values }) => (
        <OptionRow
          key={key}
          title={title}
          options={values.map((value) => ({
            label: String(value ?? 'device'),
            isSelected: settings[key] === value,
            onPress: () => changeSettings({ [key]: value }),
          }))}
        />
      ))}
    </>
  );
}
