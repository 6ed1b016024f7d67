import {
  createPickupWindow,
  getEarliestPickupWindow,
  intersectPickupWindows,
  isPickupTooSoon,
} from '../../src/utils/pickupWindows';

const buildWindow = (startTime, endTime, date = '2027-01-10') =>
  createPickupWindow({ date, startTime, endTime }, 'UTC');
const getTimestamp = time => Date.parse(`2027-01-10T${time}Z`);

test('a window whose end time precedes its start time ends the next day', () => {
  expect(buildWindow('23:30', '00:30').pickupEnd).toBe(
    '2027-01-11T00:30:00.000Z',
  );
});

test('overlapping windows intersect in their common period', () => {
  const windows = [
    buildWindow('17:00', '19:00'),
    buildWindow('18:00', '20:00'),
  ];

  expect(intersectPickupWindows(windows)).toEqual(
    buildWindow('18:00', '19:00'),
  );
});

test('adjacent windows have no intersection', () => {
  const windows = [
    buildWindow('17:00', '18:00'),
    buildWindow('18:00', '19:00'),
  ];

  expect(intersectPickupWindows(windows)).toBeNull();
});

test.each([
  ['17:45:00', false],
  ['17:45:01', true],
])('at %s, isPickupTooSoon for 18:00 is %s', (time, expected) => {
  expect(isPickupTooSoon('2027-01-10T18:00:00Z', getTimestamp(time))).toBe(
    expected,
  );
});

describe('getEarliestPickupWindow', () => {
  const store = {
    defaultPickupStart: '18:00',
    defaultPickupEnd: '19:00',
    timeZone: 'UTC',
  };

  test.each([
    ["today's default window", '12:00', buildWindow('18:00', '19:00')],
    ["the rest of today's window", '17:50', buildWindow('18:15', '19:00')],
    [
      "tomorrow's default window",
      '18:30',
      buildWindow('18:00', '19:00', '2027-01-11'),
    ],
  ])('returns %s at %s', (description, time, expected) => {
    expect(getEarliestPickupWindow(store, getTimestamp(time))).toEqual(
      expected,
    );
  });

  test('returns the rest of an overnight window that began yesterday', () => {
    const overnightStore = { ...store, defaultPickupEnd: '02:00' };

    expect(
      getEarliestPickupWindow(overnightStore, getTimestamp('00:05')),
    ).toEqual(buildWindow('00:30', '02:00'));
  });
});
