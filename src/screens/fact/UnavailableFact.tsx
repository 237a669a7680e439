import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Expression } from '@/art/mascot/expressions';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { PACK_READY_HOUR } from '@/domain/pack/dailyPack';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlace } from '@/state/usePlace';

import type { UnavailableCause } from './useFactState';

const ILLUSTRATIONS: Record<UnavailableCause, { expression: Expression; badgeIcon: IconName }> = {
  notDue: { expression: 'sleepy', badgeIcon: 'moon' },
  openedEarlier: { expression: 'happy', badgeIcon: 'checkmark' },
  unknown: { expression: 'curious', badgeIcon: 'search' },
  untrueHere: { expression: 'curious', badgeIcon: 'location' },
};

interface UnavailableFactProps {
  cause: UnavailableCause;
  onOpenAlbum(): void;
}

export function UnavailableFact({ cause, onOpenAlbum }: UnavailableFactProps): ReactElement {
  const { t, formatHourOfDay } = useLocalizer();
  const place = usePlace();
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <EmptyState
        {...ILLUSTRATIONS[cause]}
        tone="info"
        title={t(`fact.unavailable.${cause}.title`, { time: formatHourOfDay(PACK_READY_HOUR) })}
        message={t(`fact.unavailable.${cause}.message`, { place: place.label })}
      >
        <Button icon="albums-outline" label={t('card.openAlbum')} onPress={onOpenAlbum} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
