import {
  addDays,
  getDhakaDate,
  getWeekday,
  toTimestamp,
  type ClockTime,
} from '../../../src/domain/time/dhakaTime';
import { EMPTY_DISTRICT } from '../emptyDistrict';
import type { Scene, SceneContext } from '../scene';

const FRIDAY = 5;
const LAUNCH_PATH = 'schedules?mode=launch';
const BUS_PATH = 'schedules?mode=bus';
const TRAIN_PATH = 'schedules?mode=train';
const EDITOR_PATH = 'moderation/departures/edit?departureId=launch-padma-tara';

const today = getDhakaDate(Date.now());

/** The list depends on the time of day, so its scenes set the phone's clock. */
function createClockSettings(dayOffset: number, time: ClockTime) {
  return {
    // Read when the scene opens, so that a long run does not advance its time.
    get clockOffsetMs() {
      return toTimestamp(addDays(today, dayOffset), time) - Date.now();
    },
  };
}

const morning = createClockSettings(1, '09:40');
const fridayMorning = createClockSettings(
  7 + FRIDAY - getWeekday(today),
  '06:00',
);

async function selectStop(
  { press, t, formatText }: SceneContext,
  field: 'originStopId' | 'destinationStopId',
  name: string,
  nameEn: string,
) {
  await press(new RegExp(`^${t(`schedules.stopPair.${field}`)}`));
  await press(formatText(name, nameEn), 'radio');
}

async function confirmDeletion({ press, t }: SceneContext) {
  await press(t('common.delete'));
  await press(t('moderation.editor.confirmDelete'));
}

export const scenes: Scene[] = [
  { name: 'launch', path: LAUNCH_PATH, device: morning },
  {
    name: 'later-date',
    path: LAUNCH_PATH,
    device: { pickedDates: [addDays(today, 10)] },
    act: ({ press, t }) => press(t('schedules.pickDate')),
  },
  {
    name: 'after-midnight',
    path: LAUNCH_PATH,
    device: morning,
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'departed',
    path: LAUNCH_PATH,
    device: createClockSettings(1, '22:30'),
    act: ({ press, t }) => press(t('schedules.showDeparted', { count: 2 })),
  },
  {
    name: 'cancelled-and-full',
    path: LAUNCH_PATH,
    device: createClockSettings(5, '08:00'),
  },
  {
    name: 'route-stops',
    path: TRAIN_PATH,
    device: createClockSettings(1, '03:00'),
    async act(context) {
      await selectStop(context, 'originStopId', 'হাজীগঞ্জ', 'Hajiganj');
      await context.press(context.t('schedules.fullRouteFare'));
      await context.scrollToEnd();
    },
  },
  {
    name: 'stop-picker',
    path: TRAIN_PATH,
    act: ({ press, t }) => press(t('schedules.stopPair.originStopId')),
  },
  { name: 'all-departed', path: TRAIN_PATH, device: morning },
  {
    name: 'not-running',
    path: BUS_PATH,
    device: fridayMorning,
    act: context =>
      selectStop(context, 'destinationStopId', 'কুমিল্লা', 'Cumilla'),
  },
  {
    name: 'no-route',
    path: BUS_PATH,
    act: context => selectStop(context, 'originStopId', 'কুমিল্লা', 'Cumilla'),
  },
  {
    name: 'offline',
    path: LAUNCH_PATH,
    device: morning,
    network: 'offline',
  },
  { name: 'no-timetable', path: BUS_PATH, ...EMPTY_DISTRICT },
  { name: 'loading', path: 'schedules', network: 'stalled' },
  { name: 'error', path: 'schedules', network: 'unreachable' },
  {
    name: 'editor-stops',
    path: 'moderation/stops',
    login: 'moderator',
  },
  {
    name: 'editor-stop-in-use',
    path: 'moderation/stops/edit?stopId=launch-mohonpur',
    login: 'moderator',
    async act(context) {
      await confirmDeletion(context);
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'editor-departures',
    path: 'moderation/departures',
    login: 'moderator',
    act: ({ press, t }) => press(t('schedules.modes.launch'), 'tab'),
  },
  {
    name: 'editor-departure-errors',
    path: 'moderation/departures/edit?mode=bus',
    login: 'moderator',
    act: ({ press, t }) => press(t('common.save')),
  },
  {
    name: 'editor-departure-stops',
    path: EDITOR_PATH,
    login: 'moderator',
    act: ({ press, t }) => press(t('schedules.form.addStop')),
  },
  {
    name: 'editor-departure-fares',
    path: EDITOR_PATH,
    login: 'moderator',
    act: ({ fill, t }) => fill(t('schedules.form.fare'), '200'),
  },
  {
    name: 'editor-departure-booking',
    path: EDITOR_PATH,
    login: 'moderator',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'editor-departure-delete',
    path: EDITOR_PATH,
    login: 'moderator',
    act: ({ press, t }) => press(t('common.delete')),
  },
  {
    // The launch's sample bookings block the deletion.
    name: 'editor-cancellation',
    path: EDITOR_PATH,
    login: 'moderator',
    async act(context) {
      await confirmDeletion(context);
      await context.page
        .getByText(context.t('schedules.cancellation.message'))
        .waitFor();
    },
  },
];
