import type { Departure, Stop } from '../../src/domain/schedules/schedule';
import { WEEKDAYS } from '../../src/domain/time/dhakaTime';

export const TEST_STOPS: Stop[] = [
  { id: 'chandpur', name: 'চাঁদপুর', nameEn: 'Chandpur' },
  { id: 'mohonpur', name: 'মোহনপুর', nameEn: 'Mohonpur' },
  { id: 'sadarghat', name: 'সদরঘাট', nameEn: 'Sadarghat' },
].map(names => ({ ...names, mode: 'launch', lat: null, lng: null }));

/** Returns a daily overnight launch over `TEST_STOPS` without writing it. */
export function buildDeparture(overrides: Partial<Departure> = {}): Departure {
  return {
    id: 'test-launch',
    mode: 'launch',
    operator: 'MV Test',
    operatorEn: '',
    routeName: 'Chandpur – Dhaka',
    routeNameEn: '',
    stopIds: TEST_STOPS.map(({ id }) => id),
    times: ['21:00', '00:30', '05:00'],
    daysOfWeek: [...WEEKDAYS],
    fareBDT: 200,
    fareClasses: [],
    seatsTotal: 10,
    counterPhone: '01000000300',
    ...overrides,
  };
}
