import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useShareImage } from '@/state/useShareImage';

/** Native views are mounted and drawn on the UI thread some frames after React commits them. */
const CAPTURE_DELAY_MS = 100;

export type ShareStatus = 'idle' | 'sharing' | 'failed';

interface CardSharing {
  /** While it is `sharing`, the caller must mount the view of `imageRef`. */
  status: ShareStatus;
  imageRef: RefObject<View | null>;
  startSharing(): void;
}

export function useShareCard(cardId: string): CardSharing {
  const shareImage = useShareImage();
  const imageRef = useRef<View>(null);
  const [status, setStatus] = useState<ShareStatus>('idle');

  const captureAndShare = useEffectEvent(async () => {
    try {
      const pngBase64 = await captureRef(imageRef, { format: 'png', result: 'base64' });
      await shareImage({ pngBase64, fileName: `skyfolio-${cardId}.png` });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  });

  useEffect(() => {
    if (status !== 'sharing') return;
    const timeoutId = setTimeout(() => void captureAndShare(), CAPTURE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return { status, imageRef, startSharing: () => setStatus('sharing') };
}
