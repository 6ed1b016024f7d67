import { getSalesPeriod } from '../../src/utils/sales';

test('a period ends on the store’s current date', () => {
  const now = Date.parse('2027-01-11T03:00:00Z');

  expect(getSalesPeriod(7, 'America/Los_Angeles', now)).toEqual({
    startDate: '2027-01-04',
    endDate: '2027-01-10',
  });
});
