import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';

import { ART_MODULE_LOADERS } from '@/art/cards/artIndex';
import { CARDS } from '@/domain/cards/catalogue';
import { CardDetailScreen } from '@/screens/cardDetail/CardDetailScreen';

import { buildOwnedCard, DENVER, HOARFROST_CARD } from '../builders';
import { advanceTimers, openTab, pressButton, renderApp, typeSearchText } from '../renderApp';
import {
  getButton,
  MISSING_CARD_PATTERN,
  registerPhoneWindow,
  scrollGrid,
  selectOption,
} from './cardGrid';

const SHEET_DURATION_MS = 500;

const renderAlbum = (options = {}) => renderApp({ url: 'skyfolio://album', ...options });
const getCardDetailParams = () => screen.UNSAFE_getByType(CardDetailScreen).props.route.params;

async function searchAlbum(text) {
  await pressButton('Search cards');
  await typeSearchText(text);
}

async function openSilhouette(title) {
  await searchAlbum(title);
  await pressButton(new RegExp(`^${title}, card`));
}

registerPhoneWindow();

describe('grid', () => {
  it('shows the overall progress and that of a theme', async () => {
    await renderAlbum({
      ownedCards: [buildOwnedCard({ templateId: CARDS[0].id }), HOARFROST_CARD],
    });

    expect(screen.getByText('2 of 240 cards found')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Your place, 1 of 20 found' })).toBeOnTheScreen();
    expect(screen.queryByText('Your album starts here')).toBeNull();
  });

  it('leads to the pack while it is empty', async () => {
    await renderAlbum();

    await pressButton(/^Your album starts here/);

    expect(screen.queryByText('0 of 240 cards found')).toBeNull();
    expect(getButton(/^Open/)).toBeOnTheScreen();
  });

  it('marks a new card', async () => {
    await renderAlbum({ ownedCards: [buildOwnedCard({ templateId: CARDS[0].id, isNew: true })] });

    expect(getButton('Your Spin Speed, Common, Slate frame, new')).toBeOnTheScreen();
  });

  it('opens a found card without waiting for its measurement', async () => {
    await renderAlbum({ ownedCards: [buildOwnedCard({ templateId: CARDS[0].id })] });

    fireEvent(getButton(/^Your Spin Speed/), 'pressIn');
    await pressButton(/^Your Spin Speed/);

    expect(getCardDetailParams()).toEqual({ cardId: CARDS[0].id });
  });

  it('passes the window frame of the thumbnail as origin', async () => {
    await renderAlbum({ ownedCards: [buildOwnedCard({ templateId: CARDS[0].id })] });
    View.prototype.measureInWindow.mockImplementationOnce((callback) =>
      callback(16, 240, 112, 157),
    );

    fireEvent(getButton(/^Your Spin Speed/), 'pressIn');
    await pressButton(/^Your Spin Speed/);

    expect(getCardDetailParams().origin).toEqual({ x: 16, y: 240, width: 112 });
  });
});

describe('scrolling', () => {
  it('builds no art for a card far below the viewport', async () => {
    const loadFirstArt = jest.spyOn(ART_MODULE_LOADERS, CARDS[0].artRef);
    const loadDistantArt = jest.spyOn(ART_MODULE_LOADERS, 'weather/hoarfrost');

    await renderAlbum();
    await scrollGrid(0);

    expect(loadFirstArt).toHaveBeenCalled();
    expect(loadDistantArt).not.toHaveBeenCalled();
  });

  it('mounts only the rows near the viewport', async () => {
    await renderAlbum();

    await scrollGrid(8000);

    expect(getButton(/^Hoarfrost/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Supermoon/)).toBeNull();
    expect(screen.queryByLabelText(/card 240,/)).toBeNull();
  });

  it('jumps to the heading row of a theme', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await renderAlbum();

    await pressButton('Jump to a theme');
    await pressButton('Moon, 0 of 28 found');

    // With three columns, the two themes before it have 1 + 7 and 1 + 8 rows.
    expect(scrollToIndex).toHaveBeenCalledWith({ index: 17, animated: false });
  });

  it('scrolls to the top on a second tab press', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await renderAlbum();

    await openTab('Album');

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });
});

describe('filters', () => {
  it('combines theme and rarity', async () => {
    await renderAlbum();

    await selectOption('Theme: All themes', 'Planets, 24 cards');
    await selectOption('Rarity: Every rarity', 'Legendary, 1 card');

    expect(getButton(MISSING_CARD_PATTERN)).toHaveAccessibleName(/^Mars/);
  });

  it('shows only the found cards of a tier', async () => {
    await renderAlbum({ ownedCards: [buildOwnedCard(), { ...HOARFROST_CARD, tier: 'silver' }] });

    await selectOption(/^Tier/, /^Silver/);

    expect(getButton(/frame$|not found yet$/)).toHaveAccessibleName(/^Hoarfrost/);
  });

  it('explains tiers when no card has the selected one', async () => {
    await renderAlbum();

    await selectOption(/^Tier/, 'Gold, 0 cards');

    expect(screen.getByText(/found it 3 times, and gold at 7/)).toBeOnTheScreen();
  });

  it('clears the filters', async () => {
    await renderAlbum();
    await selectOption(/^Rarity/, /^Legendary/);

    await pressButton('Clear filters');

    expect(getButton('Rarity: Every rarity')).toBeOnTheScreen();
    expect(getButton(/^Your Spin Speed/)).toBeOnTheScreen();
  });

  it('keeps a filter across tabs', async () => {
    await renderAlbum();
    await selectOption(/^Theme/, /^Shooting stars/);

    await openTab('Settings');
    await openTab('Album');

    expect(getButton('Theme: Shooting stars')).toBeOnTheScreen();
    expect(screen.getByText('14 cards')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds a German title that is typed without its umlaut', async () => {
    await renderAlbum({ locale: { languageCodes: ['de'] } });

    await pressButton('Karten suchen');
    await typeSearchText('STOERMOND');

    expect(getButton(/noch nicht gefunden$/)).toHaveAccessibleName(/^Störmond/);
  });

  it('finds a card that the filters exclude', async () => {
    await renderAlbum();
    await selectOption(/^Tier/, /^Gold/);

    await searchAlbum('hoarfrost');

    expect(getButton(/^Hoarfrost/)).toBeOnTheScreen();
  });

  it('leads from no results back to every card', async () => {
    await renderAlbum();
    await searchAlbum('xylophone');

    await pressButton('Show all cards');

    expect(getButton(/^Your Spin Speed/)).toBeOnTheScreen();
  });
});

describe('silhouette', () => {
  it('shows the rarity and the hint, and no date for a weather card', async () => {
    await renderAlbum();

    await openSilhouette('Thunderstorm');

    expect(screen.getByText('Uncommon')).toBeOnTheScreen();
    expect(screen.getByText(/when thunder is forecast/)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows a skeleton and then the next date of a sky card', async () => {
    await renderAlbum();

    await openSilhouette('Partial Solar Eclipse');
    expect(
      screen.getByRole('progressbar', { name: 'Looking for the next date' }),
    ).toBeOnTheScreen();
    await advanceTimers(SHEET_DURATION_MS);

    expect(screen.getByText('Next chance in Berlin')).toBeOnTheScreen();
    expect(screen.getByText('2 Aug 2027')).toBeOnTheScreen();
    expect(screen.getByText('In about 7 months.')).toBeOnTheScreen();
  });

  it('says that a card is not visible from the place within the searched range', async () => {
    await renderAlbum();

    await openSilhouette('Midnight Sun');
    await advanceTimers(SHEET_DURATION_MS);

    expect(screen.getByText('This one takes a journey')).toBeOnTheScreen();
    expect(screen.getByText(/from Berlin in the next 10 years/)).toBeOnTheScreen();
  });

  it('shows a cached date at once when it is opened again', async () => {
    await renderAlbum({ place: DENVER });
    await openSilhouette('Wolf Moon');
    await advanceTimers(SHEET_DURATION_MS);
    await pressButton('Close');

    await pressButton(/^Wolf Moon/);

    expect(screen.getByText('Next chance in Denver')).toBeOnTheScreen();
  });
});
