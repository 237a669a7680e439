import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { NightBackdrop } from '@/components/NightBackdrop';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { useLocalizer } from '@/hooks/useLocalizer';

interface MissingCardProps {
  /** `undefined` if the catalogue has no card with the requested id. */
  card: CardTemplate | undefined;
  onOpenAlbum(): void;
  onGoBack(): void;
}

export function MissingCard({ card, onOpenAlbum, onGoBack }: MissingCardProps): ReactElement {
  const { t, formatContent } = useLocalizer();
  return (
    <NightBackdrop>
      <DetailScreen
        title={t('card.missing.screenTitle')}
        onDismiss={onGoBack}
        footer={<Button icon="albums-outline" label={t('card.openAlbum')} onPress={onOpenAlbum} />}
      >
        <ScreenScrollView contentContainerStyle={styles.content}>
          <EmptyState
            expression="curious"
            badgeIcon="search"
            tone="info"
            title={
              card
                ? t('card.missing.unfoundTitle', { title: formatContent(card, 'title') })
                : t('card.missing.unknownTitle')
            }
            message={card ? formatContent(card, 'hint') : t('card.missing.unknownMessage')}
          />
        </ScreenScrollView>
      </DetailScreen>
    </NightBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
