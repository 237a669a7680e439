import { use, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { LinkRow, SwitchRow } from '@/components/ListRow';
import { APPEARANCES } from '@/domain/settings/settings';
import { DisplayContext } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOpenSystemSettings, useSettings, useUpdateSettings } from '@/state/useSettings';

import { ChoiceRow } from './ChoiceRow';
import { KidsModeRow } from './KidsModeRow';

export function DisplaySection(): ReactElement {
  const { t, locale } = useLocalizer();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();
  const isSystemContrastStrong = use(DisplayContext).isStrongContrast;
  const languageDetail = t('settings.language.detail', {
    temperature: t(`settings.language.${locale.temperatureUnit}`),
    distance: t(
      `settings.language.${locale.measurementSystem === 'metric' ? 'kilometres' : 'miles'}`,
    ),
  });
  return (
    <ListGroup title={t('settings.display')}>
      <KidsModeRow />
      <ChoiceRow
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        selectedValue={settings.appearance}
        onSelect={(appearance) => updateSettings({ appearance })}
      />
      <SwitchRow
        icon="contrast"
        title={t('settings.contrast.title')}
        detail={t(
          isSystemContrastStrong ? 'settings.contrast.setBySystem' : 'settings.contrast.detail',
        )}
        isOn={settings.strongContrast || isSystemContrastStrong}
        isDisabled={isSystemContrastStrong}
        onChange={(strongContrast) => updateSettings({ strongContrast })}
      />
      <LinkRow
        isExternal
        icon="language"
        title={t('settings.language.title')}
        detail={languageDetail}
        onPress={openSystemSettings}
      />
    </ListGroup>
  );
}
