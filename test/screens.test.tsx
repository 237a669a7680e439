/**
 * Jest loads the app anew for each test file, which takes seconds, so the screen suites share one.
 * To run one suite: `npx jest test/screens -t '^Sky'`.
 */
beforeEach(() => jest.clearAllMocks());

describe.each([
  ['Onboarding', './screens/onboarding.suite'],
  ['Settings', './screens/settings.suite'],
  ['Today', './screens/today.suite'],
  ['Pack', './screens/pack.suite'],
  ['Card detail', './screens/cardDetail.suite'],
  ['Album', './screens/album.suite'],
  ['Season book', './screens/seasonBook.suite'],
  ['Sky', './screens/sky.suite'],
  ['Explainer', './screens/explainer.suite'],
  ['Fact', './screens/fact.suite'],
  ['Recovery', './screens/recovery.suite'],
  ['Links', './screens/links.suite'],
])('%s', (_, modulePath) => {
  jest.requireActual(modulePath);
});
