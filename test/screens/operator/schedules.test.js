import { screen } from '@testing-library/react-native';
import ScheduleEditorScreen from '../../../src/screens/operator/ScheduleEditorScreen';
import SchedulesScreen from '../../../src/screens/operator/SchedulesScreen';
import {
  buildListing,
  buildOwnStore,
  buildPage,
  buildSchedule,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import {
  pickDateTime,
  pressButton,
  pressControl,
} from '../../helpers/interactions';

const LIST_ROUTE = 'GET /stores/{id}/schedules';
const CREATE_ROUTE = 'POST /stores/{id}/schedules';
const UPDATE_ROUTE = 'PATCH /schedules/{id}';

const renderSchedules = (schedule, options) => {
  fakeApi.on(LIST_ROUTE, buildPage([schedule]));
  return renderScreen(SchedulesScreen, { mode: 'operator', ...options });
};

const renderEditor = params =>
  renderScreen(ScheduleEditorScreen, { mode: 'operator', params });

test('a schedule that is due today can be skipped', async () => {
  fakeApi.on(UPDATE_ROUTE, buildSchedule());
  await renderSchedules(
    buildSchedule({ nextPublishAt: new Date().toISOString() }),
  );

  await pressControl('switch', 'Skip today');

  expect(fakeApi.getRequests(UPDATE_ROUTE)[0].body).toEqual({
    isSkippedToday: true,
  });
});

test('a schedule with no next publication says why', async () => {
  await renderSchedules(buildSchedule({ nextPublishAt: null }));

  expect(
    await screen.findByText(/Stopped by .* use-by date/),
  ).toBeOnTheScreen();
});

test('a closed store can reopen', async () => {
  fakeApi.on('PATCH /stores/{id}', buildOwnStore());
  await renderSchedules(buildSchedule(), {
    ownStore: buildOwnStore({ closedUntil: '2099-01-01' }),
  });

  await pressButton('Reopen now');

  expect(fakeApi.getRequests('PATCH /stores/{id}')[0].body).toEqual({
    closedUntil: null,
  });
});

test('a schedule is deleted after confirmation', async () => {
  const schedule = buildSchedule();
  fakeApi.on(LIST_ROUTE, buildPage([schedule]));
  fakeApi.on('DELETE /schedules/{id}', undefined, 204);
  await renderEditor({ scheduleId: schedule.id });

  await pressButton('Delete schedule');
  await pressButton('Delete');

  expect(await screen.findByText('Schedule deleted')).toBeOnTheScreen();
});

describe('a new schedule', () => {
  const listing = buildListing({
    pickupStart: '2099-01-02T01:30:00Z',
    pickupEnd: '2099-01-02T02:30:00Z',
  });

  beforeEach(async () => {
    fakeApi.on('GET /listings/{id}', listing);
    fakeApi.on(CREATE_ROUTE, buildSchedule(), 201);
    await renderEditor({ listingId: listing.id });
  });

  test('takes its window and quantity from the listing', async () => {
    await pressControl('checkbox', /Tue/);
    await pressButton('Save schedule');

    expect(fakeApi.getRequests(CREATE_ROUTE)[0].body).toEqual({
      listingId: listing.id,
      weekdays: [2],
      quantity: 5,
      publishTime: '14:00',
      pickupStartTime: '17:30',
      pickupEndTime: '18:30',
    });
  });

  test('needs a weekday', async () => {
    await pressButton('Save schedule');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('must publish 15 minutes before pickup', async () => {
    await pickDateTime('Goes live at', '2099-01-02T01:20:00Z');

    expect(screen.getByText(/^Publish at least 15 minutes/)).toBeOnTheScreen();
  });
});
