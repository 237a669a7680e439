import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';

import { buildOwnedCard, HOARFROST_CARD } from '../builders';
import type { DeviceOptions } from '../fakeDevice';
import { advanceTimers, pressButton, renderApp } from '../renderApp';
import { CAPTURE_MS } from '../userFlows';

const renderCard = (options?: DeviceOptions) =>
  renderApp({ url: 'skyfolio://card/hoarfrost', ownedCards: [HOARFROST_CARD], ...options });

describe('the card', () => {
  it('turns on a tap and shows each record with its date in the user’s units', async () => {
    await renderCard({ locale: { regionCode: 'US' } });

    await act(async () => fireGestureHandler(getByGestureTestId('card-tap')));

    expect(screen.getByLabelText('Coldest night: 30 °F, Dec 14, 2026')).toBeOnTheScreen();
  });

  it('shows the simple description in kids mode', async () => {
    const ownedCards = [buildOwnedCard({ templateId: 'sunny-day' })];
    await renderApp({ url: 'skyfolio://card/sunny-day', ownedCards, settings: { kidsMode: true } });

    await pressButton('Turn the card over');

    expect(screen.getByText(/^Sunlight is a mix of all colours/)).toBeOnTheScreen();
  });

  it('marks a new card as viewed', async () => {
    const { runtime } = await renderCard({ ownedCards: [{ ...HOARFROST_CARD, isNew: true }] });

    expect(runtime.database.album.getState().ownedCards.hoarfrost?.isNew).toBe(false);
  });

  it('opens a collected fact and skips an unknown one', async () => {
    const ownedCards = [
      buildOwnedCard({ templateId: 'spin-speed', factIds: ['removed-fact', 'spin-speed-here'] }),
    ];
    await renderApp({ url: 'skyfolio://card/spin-speed', ownedCards });

    await pressButton(/1,016 km\/h/);

    expect(screen.getByText(/^Source/)).toBeOnTheScreen();
  });

  it.each([
    ['perseids', 'Not found yet: Perseids'],
    ['constructor', 'There’s no such card'],
  ])('explains a link to the missing card %s', async (cardId, title) => {
    await renderApp({ url: `skyfolio://card/${cardId}` });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('sharing a card', () => {
  it('reports a failed capture and shares on the next attempt', async () => {
    const { device } = await renderCard();
    const shareImage = jest.spyOn(device.services.shareService, 'shareImage');
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('capture failed'));

    await pressButton('Share');
    await advanceTimers(CAPTURE_MS);
    expect(screen.getByText(/Sharing didn’t work/)).toBeOnTheScreen();

    await pressButton('Share');
    await advanceTimers(CAPTURE_MS);
    expect(shareImage).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/Sharing didn’t work/)).toBeNull();
  });
});
