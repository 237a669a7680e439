/** Interactions with the card grid, which the album and the season book share. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { advanceTimers, pressButton, pressControl } from '../renderApp';

export const MISSING_CARD_PATTERN = /not found yet$/;

export const getButton = (name) => screen.getByRole('button', { name });

export async function selectOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressControl('radio', optionName);
}

/** Sends the layout and scroll events of a native list. */
export async function scrollGrid(offset, viewportHeight = 600) {
  const heading = screen.getAllByRole('heading', { name: /found$/ })[0];
  const layoutMeasurement = { width: 392, height: viewportHeight };
  const contentSize = { width: 392, height: 15_000 };
  fireEvent(heading, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(heading, {
    nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize, layoutMeasurement },
  });
  await advanceTimers(100);
}

/** Sets a window with three grid columns for the enclosing `describe` block. */
export function registerPhoneWindow() {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { width: 392, height: 844, scale: 3, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));
}
