import { LIST_STATES, TEXT_STATES } from '../../states';
import { pressButton } from '../../steps';
import { openActions, openListings } from './listings';
import { createEmptyStore } from './setUp';

const openSchedules = [openListings, pressButton('Weekly schedules')];
const openPicker = [...openSchedules, pressButton('New schedule')];
const openNewSchedule = [...openActions, pressButton('Repeat weekly')];

export const SCHEDULE_SCENES = [
  {
    screen: 'Schedules',
    steps: [openSchedules],
    request: /\/schedules$/,
    states: LIST_STATES,
  },
  { screen: 'Schedules', name: 'picker', steps: [openPicker] },
  {
    screen: 'Schedules',
    name: 'emptyPicker',
    setUp: createEmptyStore,
    steps: [openPicker],
  },
  {
    screen: 'ScheduleEditor',
    steps: [openSchedules, pressButton(/ × /)],
    states: [...TEXT_STATES, 'offline'],
  },
  {
    screen: 'ScheduleEditor',
    name: 'new',
    steps: [openNewSchedule],
    request: /^\/listings\/[^/]+$/,
    states: ['loading', 'error'],
  },
  {
    screen: 'ScheduleEditor',
    name: 'invalid',
    steps: [openNewSchedule, pressButton('Save schedule')],
  },
];
