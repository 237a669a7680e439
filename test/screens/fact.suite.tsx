import { act, screen } from '@testing-library/react-native';

import { buildOwnedCard, SYDNEY } from '../builders';
import { pressButton, renderApp, setTime } from '../renderApp';

const DAILY_FACT_URL = 'skyfolio://fact';
const SPIN_SPEED_URL = 'skyfolio://fact/spin-speed-here';

const getHeading = (name) => screen.getByRole('heading', { name });
const getGroup = (name) => screen.getByRole('group', { name });

it('says why the fact of the day was chosen and offers its pack', async () => {
  await renderApp({ url: DAILY_FACT_URL, time: '2027-02-20T08:00+01:00' });

  expect(
    screen.getByText('Chosen because the Moon passes through Earth’s shadow tonight.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Collect its card' })).toBeOnTheScreen();
});

it('computes a live fact for the place and names its source', async () => {
  await renderApp({ url: SPIN_SPEED_URL });

  expect(getHeading(/carrying you east at about 1,016 km\/h\.$/)).toBeOnTheScreen();
  expect(screen.getByText('Worked out today for Berlin')).toBeOnTheScreen();
  expect(screen.getByText('Skyfolio')).toBeOnTheScreen();
});

it('uses the values stored in the pack for the fact of the day', async () => {
  const { runtime } = await renderApp({ url: DAILY_FACT_URL });
  const liveValues = { place: 'Berlin', spinSpeedKmh: 999 };
  const fact = { factId: 'spin-speed-here', reason: 'newCard' as const, liveValues };

  await act(() =>
    runtime.database.packHistory.update((history) => ({
      ...history,
      packs: [{ ...history.packs[0], fact }],
    })),
  );

  expect(getHeading(/about 999 km\/h/)).toBeOnTheScreen();
});

it('has the mascot present the fact in kids mode', async () => {
  await renderApp({ url: SPIN_SPEED_URL, settings: { kidsMode: true } });

  expect(getGroup(/^Nimbo says: You cannot feel it/)).toBeOnTheScreen();
});

it('opens the card of a collected fact', async () => {
  await renderApp({
    url: SPIN_SPEED_URL,
    ownedCards: [buildOwnedCard({ templateId: 'spin-speed' })],
  });

  await pressButton(/^View card/);

  expect(screen.getByRole('button', { name: 'How it forms' })).toBeOnTheScreen();
});

it('replaces the waiting state with the fact of the day at 05:00', async () => {
  const { device } = await renderApp({ url: DAILY_FACT_URL, time: '2027-01-08T04:30+01:00' });
  expect(getHeading('Today’s fact comes at 05:00')).toBeOnTheScreen();

  await setTime(device, '2027-01-08T05:00+01:00');

  expect(screen.getByText('Why this fact?')).toBeOnTheScreen();
});

it('does not show a fact that is untrue at the place', async () => {
  await renderApp({ url: 'skyfolio://fact/pole-star-height-north', place: SYDNEY });

  expect(getHeading('This fact doesn’t fit here today')).toBeOnTheScreen();
});

it('shows a not-found state for an unknown id', async () => {
  await renderApp({ url: 'skyfolio://fact/unknown' });

  expect(getHeading('There’s no such fact')).toBeOnTheScreen();
});
