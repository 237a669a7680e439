import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, setTime } from '../renderApp';

const FROST_URL = 'skyfolio://explainer/frost';

const getGroup = (name) => screen.getByRole('group', { name });

it('shows the full text, diagram, readings and safety line without kids mode', async () => {
  await renderApp({ url: FROST_URL });

  expect(getGroup(/^Step 1: .*radiates its heat/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Diagram: Under a starry sky/ })).toBeOnTheScreen();
  expect(getGroup('Overnight low: −3 °C')).toBeOnTheScreen();
  expect(screen.getByText(/Never step onto a frozen pond/)).toBeOnTheScreen();
});

it('converts the quantities of German text to US units', async () => {
  await renderApp({ url: FROST_URL, locale: { languageCodes: ['de'], regionCode: 'US' } });

  expect(getGroup(/^Schritt 1: .*unter 32 °F ab/)).toBeOnTheScreen();
  expect(getGroup('Tiefstwert der Nacht: 27 °F')).toBeOnTheScreen();
});

it('shows the readings after a missing forecast is requested again', async () => {
  const { device } = await renderApp({ url: FROST_URL, weatherMode: 'offline' });
  expect(screen.getByText(/need a forecast/)).toBeOnTheScreen();

  device.weatherMode = 'ok';
  await pressButton('Update the forecast');

  expect(getGroup('Overnight low: −3 °C')).toBeOnTheScreen();
});

it('labels readings from a stale forecast', async () => {
  const { device } = await renderApp({ url: FROST_URL });

  device.weatherMode = 'offline';
  await setTime(device, '2027-01-08T19:00+01:00');

  expect(screen.getByText(/come from an old forecast/)).toBeOnTheScreen();
});

it('leads from an unknown id to Today', async () => {
  await renderApp({ url: 'skyfolio://explainer/constructor', weatherMode: 'offline' });

  await pressButton('Go to Today');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
