import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import type { SlotName } from '@/domain/pack/dailyPack';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRevealAward } from '@/state/usePack';

import { AwardReveal } from './AwardReveal';
import { CardTray } from './CardTray';
import type { RevealLayout } from './packLayout';
import type { RevealPhase } from './useRevealAnimation';

interface Selection {
  index: number;
  phase: RevealPhase;
  departingAward?: AwardedCard;
}

interface PackRevealProps {
  /** At least one must be unrevealed on mount. */
  awards: AwardedCard[];
  layout: RevealLayout;
  onDone(): void;
  onClose(): void;
}

export function PackReveal({
  awards: storedAwards,
  layout,
  onDone,
  onClose,
}: PackRevealProps): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const revealAward = useRevealAward();
  // The cards are already saved, so the reveal continues even if a flip cannot be recorded.
  const [turnedSlots, setTurnedSlots] = useState<SlotName[]>([]);
  const awards = storedAwards.map((award) =>
    turnedSlots.includes(award.slot) ? { ...award, isRevealed: true } : award,
  );
  const nextIndex = awards.findIndex(({ isRevealed }) => !isRevealed);
  const [selection, setSelection] = useState<Selection>({ index: nextIndex, phase: 'faceDown' });
  const { phase } = selection;
  const award = awards[selection.index];

  function showCard(index: number): void {
    if (phase === 'turning' || (phase === 'faceUp' && index === selection.index)) return;
    setSelection({
      index,
      phase: awards[index].isRevealed ? 'faceUp' : 'turning',
      departingAward: phase === 'faceUp' ? award : undefined,
    });
  }

  function recordReveal(): void {
    setTurnedSlots((slots) => [...slots, award.slot]);
    setSelection((current) => ({ ...current, phase: 'faceUp' }));
    void revealAward(award.slot);
  }

  function pressCard(): void {
    if (phase === 'faceUp') navigation.navigate('CardDetail', { cardId: award.card.id });
    else showCard(selection.index);
  }

  const footer =
    nextIndex < 0 ? (
      <Button label={t('common.done')} onPress={onDone} />
    ) : (
      <Button
        label={t(
          awards.some(({ isRevealed }) => isRevealed) ? 'pack.reveal.turnNext' : 'card.turnOver',
        )}
        disabled={phase === 'turning'}
        onPress={() => showCard(nextIndex)}
      />
    );

  return (
    <DetailScreen
      title={t(`pack.slots.${award.slot}`)}
      dismissKind="close"
      onDismiss={onClose}
      footer={footer}
    >
      <AwardReveal
        key={award.slot}
        award={award}
        phase={phase}
        layout={layout}
        departingAward={selection.departingAward}
        stackedCardCount={awards.filter((other) => !other.isRevealed && other !== award).length}
        onPressCard={pressCard}
        onFaceUp={recordReveal}
      >
        {layout.hasTray && (
          <CardTray awards={awards} selectedIndex={selection.index} onSelect={showCard} />
        )}
      </AwardReveal>
    </DetailScreen>
  );
}
