import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { layoutStyles } from '@/components/layoutStyles';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchBar } from '@/components/SearchBar';
import type { Place } from '@/domain/place/place';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { useDeviceLocation } from '@/state/useDeviceLocation';
import { useChangePlace } from '@/state/usePlace';
import { usePlaceSearch } from '@/state/usePlaceSearch';
import { spacing } from '@/styles/tokens';

import { LocationFailureNotice } from './LocationFailureNotice';
import { PlaceResults } from './PlaceResults';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { t } = useLocalizer();
  const [searchText, setSearchText] = useState('');
  const result = usePlaceSearch(searchText);
  const changePlace = useChangePlace();
  const { status, followDevice } = useDeviceLocation();

  function closeScreen(): void {
    // Completing onboarding has already replaced this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function selectPlace(place: Place): Promise<void> {
    if (await changePlace(place)) closeScreen();
  }

  async function requestLocation(): Promise<void> {
    if ((await followDevice()) === 'idle') closeScreen();
  }

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <DetailScreen title={t('place.title')} onDismiss={closeScreen}>
        <View style={[layoutStyles.column, styles.searchRow]}>
          <SearchBar
            autoFocus
            label={t('place.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
          {result.status === 'done' && (
            <PlaceResults places={result.places} onSelect={selectPlace} />
          )}
          {result.status === 'failed' && (
            <EmptyState
              expression="sad"
              badgeIcon="search"
              title={t('place.failed.title')}
              message={t('place.failed.message')}
            />
          )}
          {result.status === 'idle' && (
            <>
              <LocationFailureNotice
                status={status === 'idle' ? route.params?.locationFailure : status}
              />
              <Button
                variant="secondary"
                icon="navigate"
                label={t('place.useLocation')}
                isBusy={status === 'locating'}
                onPress={requestLocation}
              />
              <EmptyState
                expression="happy"
                badgeIcon="location"
                tone="info"
                title={t('place.prompt.title')}
                message={t('place.prompt.message')}
              />
            </>
          )}
        </ScreenScrollView>
      </DetailScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingBottom: spacing.sm },
  content: { paddingTop: spacing.sm },
});
