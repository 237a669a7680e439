import { fireEvent, screen } from '@testing-library/react-native';

import { CARDS } from '@/domain/cards/catalogue';

import { buildOwnedCard, HOARFROST_CARD, SYDNEY } from '../builders';
import { advanceTimers, pressControl, renderApp, setTime } from '../renderApp';
import {
  getButton,
  MISSING_CARD_PATTERN,
  registerPhoneWindow,
  scrollGrid,
  selectOption,
} from './cardGrid';

const WHOLE_PAGE_HEIGHT = 4000;

const renderSeasonBook = (options = {}) => renderApp({ url: 'skyfolio://season', ...options });

/** The virtualized list mounts one batch of rows in each render. */
async function mountWholePage() {
  await scrollGrid(0, WHOLE_PAGE_HEIGHT);
  for (let batchIndex = 0; batchIndex < 6; batchIndex++) await advanceTimers(100);
}

registerPhoneWindow();

const getSummary = (name) => screen.getByRole('group', { name });

it('counts a card that was seen within the dates of the current page', async () => {
  await renderSeasonBook({ ownedCards: [{ ...HOARFROST_CARD, seasonIndexes: [0] }] });
  await mountWholePage();

  expect(screen.getByText('First Edition · since 1 December')).toBeOnTheScreen();
  expect(getSummary(/^Winter, \d+\s%, 1 of \d+ cards, 52 days to go$/)).toBeOnTheScreen();
  expect(getButton(/^Hoarfrost.*counts for this page$/)).toBeOnTheScreen();
});

it('asks to find a card again that was seen only on other dates', async () => {
  await renderSeasonBook({ ownedCards: [{ ...HOARFROST_CARD, seasonIndexes: [-1] }] });
  await mountWholePage();

  expect(getSummary(/^Winter, 0\s%, 0 of/)).toBeOnTheScreen();
  expect(getButton(/^Hoarfrost.*find it again for this page$/)).toBeOnTheScreen();
});

it('lists a bonus card outside the completion share', async () => {
  await renderSeasonBook({ ownedCards: [buildOwnedCard({ templateId: 'geminids' })] });
  await mountWholePage();

  expect(screen.getByRole('heading', { name: /^Bonus cards, 1 of/ })).toBeOnTheScreen();
  expect(getSummary(/^Winter, 0\s%/)).toBeOnTheScreen();
});

it('shows a page with all its counted cards as complete', async () => {
  const countedCards = CARDS.filter(({ seasonId, isSeasonBonus }) => seasonId && !isSeasonBonus);

  await renderSeasonBook({
    ownedCards: countedCards.map(({ id }) => buildOwnedCard({ templateId: id })),
  });

  expect(getSummary(/^Winter, 100\s%, .*Page complete!$/)).toBeOnTheScreen();
});

it('counts down to a later page', async () => {
  await renderSeasonBook();

  await pressControl('radio', 'Spring');

  expect(getSummary(/from 1 March\. Starts in 51 days, 18 hours, 0 minutes$/)).toBeOnTheScreen();
});

it('counts down to the First Edition', async () => {
  await renderSeasonBook({ time: '2026-11-29T22:59+01:00' });

  expect(screen.getByText('First Edition · from 1 December')).toBeOnTheScreen();
  expect(getSummary(/Starts in 1 day, 1 hour, 1 minute$/)).toBeOnTheScreen();
});

it('turns to the next page at midnight', async () => {
  const { device } = await renderSeasonBook({ time: '2027-02-28T23:59+01:00' });
  expect(getSummary(/^Winter.*Ends today$/)).toBeOnTheScreen();

  await setTime(device, '2027-03-01T00:00+01:00');

  expect(getSummary(/^Spring.*92 days to go$/)).toBeOnTheScreen();
});

it('names the January page Summer in Sydney', async () => {
  await renderSeasonBook({ place: SYDNEY });

  expect(screen.getByRole('radio', { name: 'Summer' })).toBeChecked();
});

it('opens the hint of a silhouette', async () => {
  await renderSeasonBook();

  fireEvent.press(screen.getAllByLabelText(MISSING_CARD_PATTERN)[0]);
  await advanceTimers();

  expect(screen.getByRole('heading', { name: 'How to find it' })).toBeOnTheScreen();
});

it('starts a new edition empty', async () => {
  await renderSeasonBook({ time: '2028-01-10T06:00+01:00', ownedCards: [HOARFROST_CARD] });

  expect(screen.getByText('Edition 2 · since 1 December')).toBeOnTheScreen();
  expect(getSummary(/^Winter, 0\s%/)).toBeOnTheScreen();
});

it('keeps the ended pages of an earlier edition readable', async () => {
  await renderSeasonBook({ time: '2028-01-10T06:00+01:00', ownedCards: [HOARFROST_CARD] });

  await selectOption('Choose an edition', 'First Edition, 2026–2027');

  expect(getSummary(/^Winter, .*, 1 of \d+ cards, Ended on 28 Feb 2027$/)).toBeOnTheScreen();
});
