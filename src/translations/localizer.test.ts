import { buildLocalizer } from '../../test/builders';

const metric = buildLocalizer();
const us = buildLocalizer({ regionCode: 'US' });
const german = buildLocalizer({ languageCodes: ['de'] });

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');
const fillText = (localizer, text, values?) =>
  normalizeSpaces(localizer.formatContent({ textEn: text, textDe: text }, 'text', values));

describe('locale', () => {
  it.each([
    [
      { regionCode: null },
      { language: 'en', temperatureUnit: 'celsius', measurementSystem: 'metric' },
    ],
    [{ regionCode: 'DE' }, { language: 'en', measurementSystem: 'metric' }],
    [{ languageCodes: ['fr'] }, { language: 'en' }],
    [{ languageCodes: ['fr', 'de'] }, { language: 'de' }],
    [{ regionCode: 'US' }, { temperatureUnit: 'fahrenheit', measurementSystem: 'us' }],
    [
      { regionCode: 'US', temperatureUnit: 'celsius' },
      { temperatureUnit: 'celsius', measurementSystem: 'us' },
    ],
  ])('resolves %j to %j', (deviceLocale, expectedLocale) => {
    expect(buildLocalizer(deviceLocale).locale).toMatchObject(expectedLocale);
  });
});

describe('quantities', () => {
  it('never formats a negative zero', () => {
    expect(metric.formatTemperature(-0.4)).toBe('0°');
  });

  it('uses a true minus sign', () => {
    expect(metric.formatTemperature(-3)).toBe('−3°');
  });

  it('converts a temperature difference without the Fahrenheit offset', () => {
    expect(us.formatQuantity(10, 'celsiusDelta')).toBe('18°');
  });

  it('converts only distances and speeds in the UK system', () => {
    const uk = buildLocalizer({ measurementSystem: 'uk' });

    expect(fillText(uk, '{100:kmh}, {5:mm}')).toBe('62 mph, 5 mm');
  });

  it('splits a long duration', () => {
    expect(normalizeSpaces(metric.formatQuantity(472.4, 'minutes'))).toBe('7 h 52 min');
  });
});

describe('content templates', () => {
  it.each([
    ['{100:km}', '62 miles'],
    ['{384400:km}', '238,900 miles'],
    ['{150000000:km}', '93 million miles'],
    ['{100:celsius}', '212 °F'],
    ['{56.7:celsius}', '134 °F'],
    ['{5500:celsius}', '9,900 °F'],
    ['{2.54:cm}', '1 inch'],
  ])('converts the literal %s to %s', (template, expectedText) => {
    expect(fillText(us, template)).toBe(expectedText);
  });

  it('uses German separators and plurals', () => {
    expect(fillText(german, '{1000000:km}, {2500000:km}, {8849:m}')).toBe(
      '1 Million km, 2,5 Millionen km, 8.849 m',
    );
  });

  it('does not expand a placeholder inside an inserted value', () => {
    expect(fillText(metric, 'in {place}', { place: '{5:km} $&' })).toBe('in {5:km} $&');
  });

  it('ends a sentence after an abbreviated unit with one full stop', () => {
    expect(fillText(german, 'Es dauert {rainHours:hours}.', { rainHours: 5 })).toBe(
      'Es dauert 5 Std.',
    );
  });
});

describe('dates and times', () => {
  const time = Date.parse('2027-01-08T15:11Z');

  it('formats a time in the given zone', () => {
    expect(metric.formatTime(time, 'Asia/Kathmandu')).toBe('20:56');
  });

  it('formats the hour after midnight as 00 on a 24-hour clock', () => {
    expect(metric.formatHourOfDay(0.5)).toBe('00:30');
  });

  it('follows the 12-hour clock setting', () => {
    expect(normalizeSpaces(us.formatTime(time, 'Europe/Berlin'))).toBe('4:11 PM');
  });

  it('formats a German date', () => {
    expect(german.formatDate('2027-01-08', 'weekdayDayMonth')).toBe('Freitag, 8.\u00A0Januar');
  });
});
