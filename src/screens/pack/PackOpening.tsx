import { useState, type ReactElement } from 'react';

import { getAwardedCards, type AwardedCard } from '@/domain/pack/awardedCards';
import type { PackStatus } from '@/domain/pack/packStatus';
import { useOwnedCards } from '@/state/useAlbum';

import { getRevealLayout } from './packLayout';
import { PackReveal } from './PackReveal';
import { PackSummary } from './PackSummary';
import { SealedPack } from './SealedPack';
import { usePackViewport } from './usePackViewport';

type OpeningStep = 'sealed' | 'reveal' | 'summary';

function getStepAfterOpening(awards: AwardedCard[]): OpeningStep {
  return awards.every(({ isRevealed }) => isRevealed) ? 'summary' : 'reveal';
}

interface PackOpeningProps {
  status: Extract<PackStatus, { kind: 'ready' | 'opened' }>;
  onDone(): void;
  onClose(): void;
}

/** The step lags behind the stored status, so each animation ends before the next view replaces it. */
export function PackOpening({ status, onDone, onClose }: PackOpeningProps): ReactElement {
  const ownedCards = useOwnedCards();
  const awards = status.kind === 'opened' ? getAwardedCards(status.pack, ownedCards) : [];
  const revealLayout = getRevealLayout(usePackViewport(), awards);
  const [step, setStep] = useState(
    status.kind === 'ready' ? 'sealed' : getStepAfterOpening(awards),
  );

  if (step === 'sealed') {
    return (
      <SealedPack
        pack={status.pack}
        revealLayout={revealLayout}
        onUnwrapped={() => setStep('reveal')}
        onClose={onClose}
      />
    );
  }
  if (step === 'reveal' && awards.length > 0) {
    return <PackReveal awards={awards} layout={revealLayout} onDone={onDone} onClose={onClose} />;
  }
  return <PackSummary pack={status.pack} awards={awards} onDone={onDone} onClose={onClose} />;
}
