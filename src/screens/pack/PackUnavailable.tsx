import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { PACK_READY_HOUR } from '@/domain/pack/dailyPack';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecastRefresh } from '@/state/useForecast';

const ILLUSTRATIONS = {
  notDue: { expression: 'sleepy', badgeIcon: 'moon' },
  preparing: { expression: 'curious', badgeIcon: 'hourglass' },
  openedEarlier: { expression: 'happy', badgeIcon: 'checkmark' },
} as const;

interface PackUnavailableProps {
  kind: keyof typeof ILLUSTRATIONS;
  onOpenAlbum(): void;
  onClose(): void;
}

/** Explains why there is no pack to show. */
export function PackUnavailable({
  kind,
  onOpenAlbum,
  onClose,
}: PackUnavailableProps): ReactElement {
  const { t, formatHourOfDay } = useLocalizer();
  const { isRefreshing, refreshForecast } = useForecastRefresh();
  const footer =
    kind === 'preparing' ? (
      <Button
        icon="refresh"
        label={t('common.retry')}
        isBusy={isRefreshing}
        onPress={refreshForecast}
      />
    ) : (
      <Button icon="albums-outline" label={t('card.openAlbum')} onPress={onOpenAlbum} />
    );
  return (
    <DetailScreen title={t('pack.title')} dismissKind="close" onDismiss={onClose} footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          {...ILLUSTRATIONS[kind]}
          tone="info"
          title={t(`pack.${kind}.title`, { time: formatHourOfDay(PACK_READY_HOUR) })}
          message={t(`pack.${kind}.message`)}
        />
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
