import { useState, type ReactElement } from 'react';

import { NightBackdrop } from '@/components/NightBackdrop';
import type { ScreenProps } from '@/navigation/routes';
import { usePackStatus } from '@/state/usePack';
import { useSettings } from '@/state/useSettings';

import { MorningNoticeOffer } from './MorningNoticeOffer';
import { PackOpening } from './PackOpening';
import { PackUnavailable } from './PackUnavailable';

export function PackScreen({ navigation }: ScreenProps<'Pack'>): ReactElement {
  const status = usePackStatus();
  const { morningNotice, morningNoticeOffered } = useSettings();
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  const openToday = (): void => navigation.popTo('Tabs', { screen: 'Today' });
  const openAlbum = (): void => navigation.popTo('Tabs', { screen: 'Album' });

  function finishOpening(): void {
    if (morningNotice || morningNoticeOffered) openToday();
    else setIsOfferVisible(true);
  }

  function renderContent(): ReactElement {
    if (isOfferVisible) return <MorningNoticeOffer onAnswered={openToday} />;
    if (!status.pack) {
      return (
        <PackUnavailable kind={status.kind} onOpenAlbum={openAlbum} onClose={navigation.goBack} />
      );
    }
    return (
      <PackOpening
        key={status.pack.date}
        status={status}
        onDone={finishOpening}
        onClose={navigation.goBack}
      />
    );
  }

  return <NightBackdrop>{renderContent()}</NightBackdrop>;
}
