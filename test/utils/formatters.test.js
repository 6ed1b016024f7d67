import i18n from '../../src/i18n';
import { createFormatters } from '../../src/utils/formatters';

const TIME_ZONE = 'America/Los_Angeles';
const PICKUP_WINDOW = {
  pickupStart: '2027-01-11T01:30:00Z',
  pickupEnd: '2027-01-11T02:30:00Z',
};

const buildFormatters = (locale = 'en-GB', language = 'en') =>
  createFormatters({ t: i18n.getFixedT(language), language, locale });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T20:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['en-GB', 'en', /^Today 17:30–18:30$/],
  ['en-US', 'en', /^Today 5:30–6:30\sPM$/],
  ['en-GB', 'es', /^Hoy 17:30–18:30$/],
])(
  'a pickup window is in store time for locale %s and language %s',
  (locale, language, expected) => {
    expect(
      buildFormatters(locale, language).formatPickupWindow(
        PICKUP_WINDOW,
        TIME_ZONE,
      ),
    ).toMatch(expected);
  },
);

test('a time range across noon keeps both day periods', () => {
  const pickupWindow = {
    pickupStart: '2027-01-10T11:30Z',
    pickupEnd: '2027-01-10T12:30Z',
  };

  expect(buildFormatters('en-US').formatTimeRange(pickupWindow, 'UTC')).toMatch(
    /^11:30\sAM–12:30\sPM$/,
  );
});

test.each([
  ['2027-01-09T20:00Z', /^Yesterday$/],
  ['2027-01-11T20:00Z', /^Tomorrow$/],
  ['2027-01-14T20:00Z', /^Thu,? 14 Jan$/],
  ['2026-12-01T20:00Z', /^1 Dec 2026$/],
])('formatDay shows %s as %s', (instant, expected) => {
  expect(buildFormatters().formatDay(instant, TIME_ZONE)).toMatch(expected);
});

test.each([
  ['2027-01-10T20:00:30Z', 'just now'],
  ['2027-01-10T19:56Z', '4\u00A0min ago'],
  ['2027-01-10T17:40Z', '2\u00A0h ago'],
  ['2027-01-09T19:00Z', '1 day ago'],
  ['2027-01-07T19:00Z', '3 days ago'],
])('formatTimeAgo shows %s as "%s"', (instant, expected) => {
  expect(buildFormatters().formatTimeAgo(instant)).toBe(expected);
});

test.each([
  ['2027-01-11T00:12Z', 'Pickup opens in 1\u00A0h 18\u00A0min'],
  ['2027-01-11T02:00Z', 'Pickup closes in 30\u00A0min'],
  ['2027-01-11T02:30Z', 'Pickup has closed'],
])('at %s the pickup countdown is "%s"', (now, expected) => {
  expect(
    buildFormatters().formatPickupCountdown(PICKUP_WINDOW, Date.parse(now)),
  ).toBe(expected);
});

test('a weekday is named in the app language', () => {
  expect(buildFormatters('en-US', 'es').formatWeekday(7, 'long')).toBe(
    'domingo',
  );
});

test("a distance uses the locale's decimal separator", () => {
  expect(buildFormatters('es-ES', 'es').formatDistance(0.8)).toBe('0,8 km');
});

test('hour 24, which Hermes prints on Android, is shown as 00', () => {
  const format = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValue(() => '24:30');

  const text = buildFormatters().formatWallTime('00:30');
  format.mockRestore();

  expect(text).toBe('00:30');
});
