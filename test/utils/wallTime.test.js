import { addDays, toInstant, toWallTime } from '../../src/utils/wallTime';

test.each([
  ['before daylight saving', '2027-03-27', '18:00', '2027-03-27T17:00:00.000Z'],
  ['during daylight saving', '2027-03-28', '18:00', '2027-03-28T16:00:00.000Z'],
  ['that is skipped', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['that is repeated', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])(
  'toInstant converts a Berlin time %s',
  (description, date, time, expected) => {
    expect(toInstant({ date, time }, 'Europe/Berlin')).toBe(expected);
  },
);

test('toWallTime reads midnight as hour 00 of the new day', () => {
  expect(toWallTime('2027-01-10T18:30:00Z', 'Asia/Kolkata')).toEqual({
    date: '2027-01-11',
    time: '00:00',
  });
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});
