import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { FactArticle } from './FactArticle';
import { FactCardLink } from './FactCardLink';
import { FactSkeleton } from './FactSkeleton';
import { UnavailableFact } from './UnavailableFact';
import { useFactState } from './useFactState';

export function FactScreen({ navigation, route }: ScreenProps<'Fact'>): ReactElement {
  const { t } = useLocalizer();
  const factId = route.params?.factId;
  const state = useFactState(factId);

  const openAlbum = (): void => navigation.popTo('Tabs', { screen: 'Album' });
  // `pop` returns to a Card detail that is already in the stack instead of adding another.
  const openCard = (cardId: string): void =>
    navigation.navigate('CardDetail', { cardId }, { pop: true, merge: true });
  const isInSealedPack = state.kind === 'available' && state.isInSealedPack;

  return (
    <DetailScreen
      title={t(factId === undefined ? 'fact.dailyTitle' : 'fact.title')}
      onDismiss={navigation.goBack}
      footer={
        isInSealedPack && (
          <Button
            icon="sparkles"
            label={t('fact.openPack')}
            onPress={() => navigation.navigate('Pack')}
          />
        )
      }
    >
      {state.kind === 'loading' && <FactSkeleton />}
      {state.kind === 'unavailable' && (
        <UnavailableFact cause={state.cause} onOpenAlbum={openAlbum} />
      )}
      {state.kind === 'available' && (
        <FactArticle {...state}>
          {!isInSealedPack && (
            <FactCardLink
              cardId={state.fact.cardId}
              onOpenCard={openCard}
              onOpenAlbum={openAlbum}
            />
          )}
        </FactArticle>
      )}
    </DetailScreen>
  );
}
