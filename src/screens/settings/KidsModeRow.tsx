import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings, useUpdateSettings } from '@/state/useSettings';

export function KidsModeRow(): ReactElement {
  const { t } = useLocalizer();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="happy"
      tone="success"
      title={t('settings.kidsMode.title')}
      detail={t('settings.kidsMode.detail')}
      isOn={settings.kidsMode}
      onChange={(kidsMode) => updateSettings({ kidsMode })}
    />
  );
}
