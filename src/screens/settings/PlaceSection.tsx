import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import type { LocationMode } from '@/domain/place/place';
import { useLocalizer } from '@/hooks/useLocalizer';
import { LocationFailureNotice } from '@/screens/placeSearch/LocationFailureNotice';
import { useDeviceLocation } from '@/state/useDeviceLocation';
import { usePlace, useSwitchToFixedMode } from '@/state/usePlace';

import { ChoiceRow } from './ChoiceRow';

const LOCATION_MODES: LocationMode[] = ['device', 'fixed'];

export function PlaceSection(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const place = usePlace();
  const switchToFixedMode = useSwitchToFixedMode();
  const { status, followDevice } = useDeviceLocation();
  return (
    <ListGroup title={t('settings.place.title')}>
      <LinkRow
        icon="location"
        title={place.label}
        detail={t('settings.place.change')}
        onPress={() => navigation.navigate('PlaceSearch')}
      />
      <ChoiceRow
        label={t('settings.place.mode')}
        options={LOCATION_MODES.map((value) => ({ value, label: t(`settings.place.${value}`) }))}
        selectedValue={place.mode}
        onSelect={(mode) => (mode === 'device' ? followDevice() : switchToFixedMode())}
      >
        {status === 'locating' && <Notice icon="navigate-circle" text={t('place.locating')} />}
        <LocationFailureNotice status={status} />
      </ChoiceRow>
    </ListGroup>
  );
}
