import type {
  Departure,
  TransportMode,
} from '../../../src/domain/schedules/schedule';
import { WEEKDAYS } from '../../../src/domain/time/dhakaTime';

const FRIDAY = 5;

function createRoute(
  mode: TransportMode,
  routeName: string,
  routeNameEn: string,
  stopKeys: string[],
) {
  return {
    mode,
    routeName,
    routeNameEn,
    stopIds: stopKeys.map(key => `${mode}-${key}`),
    daysOfWeek: [...WEEKDAYS],
  };
}

/** Each row is a station and the times of trains 730 and 729. */
const MEGHNA_EXPRESS_ROWS: [string, string, string][] = [
  ['chandpur', '05:00', '21:25'],
  ['chandpur-court', '05:07', '21:08'],
  ['modhu-road', '05:24', '20:54'],
  ['hajiganj', '05:37', '20:39'],
  ['meher', '05:52', '20:23'],
  ['chitoshi-road', '06:06', '20:12'],
  ['laksam', '06:40', '19:55'],
  ['nangolkot', '06:56', '19:17'],
  ['hasanpur', '07:05', '19:07'],
  ['feni', '07:30', '18:43'],
  ['kumira', '08:32', '17:42'],
  ['chattogram', '09:00', '17:15'],
];
const stationKeys = MEGHNA_EXPRESS_ROWS.map(([key]) => key);

const trainToChattogram = createRoute(
  'train',
  'চাঁদপুর – চট্টগ্রাম (৭৩০)',
  'Chandpur – Chattogram (730)',
  stationKeys,
);
const trainFromChattogram = createRoute(
  'train',
  'চট্টগ্রাম – চাঁদপুর (৭২৯)',
  'Chattogram – Chandpur (729)',
  [...stationKeys].reverse(),
);
const launchToDhaka = createRoute(
  'launch',
  'চাঁদপুর – ঢাকা',
  'Chandpur – Dhaka',
  ['chandpur', 'mohonpur', 'sadarghat'],
);
const launchFromDhaka = createRoute(
  'launch',
  'ঢাকা – চাঁদপুর',
  'Dhaka – Chandpur',
  ['sadarghat', 'mohonpur', 'chandpur'],
);
const busToDhaka = createRoute('bus', 'চাঁদপুর – ঢাকা', 'Chandpur – Dhaka', [
  'chandpur',
  'hajiganj',
  'kachua',
  'sayedabad',
]);
const busFromDhaka = createRoute('bus', 'ঢাকা – চাঁদপুর', 'Dhaka – Chandpur', [
  'sayedabad',
  'kachua',
  'hajiganj',
  'chandpur',
]);
const busToCumilla = createRoute(
  'bus',
  'চাঁদপুর – কুমিল্লা',
  'Chandpur – Cumilla',
  ['chandpur', 'hajiganj', 'cumilla'],
);
const busFromCumilla = createRoute(
  'bus',
  'কুমিল্লা – চাঁদপুর',
  'Cumilla – Chandpur',
  ['cumilla', 'hajiganj', 'chandpur'],
);

const meghnaExpress = {
  operator: 'মেঘনা এক্সপ্রেস',
  operatorEn: 'Meghna Express',
  fareBDT: 180,
  fareClasses: [
    { name: 'শোভন', nameEn: 'Shovan', fareBDT: 180 },
    { name: 'শোভন চেয়ার', nameEn: 'Shovan chair', fareBDT: 220 },
    { name: 'প্রথম শ্রেণি', nameEn: 'First class', fareBDT: 334 },
  ],
  seatsTotal: 20,
  counterPhone: '01000000301',
};
const meghnaRani = {
  operator: 'এমভি মেঘনা রানী',
  operatorEn: 'MV Meghna Rani',
  fareBDT: 200,
  fareClasses: [],
  seatsTotal: 42,
  counterPhone: '01000000302',
};
const padmaTara = {
  operator: 'এমভি পদ্মা তারা',
  operatorEn: 'MV Padma Tara',
  fareBDT: 200,
  fareClasses: [
    { name: 'ডেক', nameEn: 'Deck', fareBDT: 200 },
    { name: 'চেয়ার', nameEn: 'Chair', fareBDT: 350 },
    { name: 'কেবিন', nameEn: 'Cabin', fareBDT: 900 },
  ],
  seatsTotal: 12,
  counterPhone: '01000000303',
};
const rupaliDheu = {
  operator: 'এমভি রুপালি ঢেউ',
  operatorEn: 'MV Rupali Dheu',
  fareBDT: 180,
  fareClasses: [],
  seatsTotal: null,
  counterPhone: '01000000304',
};
const tinNodi = {
  operator: 'তিন নদী পরিবহন',
  operatorEn: 'Tin Nodi Paribahan',
  fareBDT: 350,
  fareClasses: [],
  seatsTotal: 16,
  counterPhone: '01000000305',
};
const dakatiaLine = {
  operator: 'ডাকাতিয়া লাইন',
  operatorEn: 'Dakatia Line',
  daysOfWeek: WEEKDAYS.filter(weekday => weekday !== FRIDAY),
  fareBDT: 150,
  fareClasses: [],
  seatsTotal: null,
  counterPhone: '01000000306',
};

/** The train's times and fares are real. Its quota and phone, the launches and the buses are invented. */
export const SAMPLE_DEPARTURES: Departure[] = [
  {
    id: 'train-meghna-express',
    ...trainToChattogram,
    ...meghnaExpress,
    times: MEGHNA_EXPRESS_ROWS.map(([, time]) => time),
  },
  {
    id: 'train-meghna-express-return',
    ...trainFromChattogram,
    ...meghnaExpress,
    times: MEGHNA_EXPRESS_ROWS.map(([, , time]) => time).reverse(),
  },
  {
    id: 'launch-meghna-rani',
    ...launchToDhaka,
    ...meghnaRani,
    times: ['11:00', '12:00', '14:30'],
  },
  {
    id: 'launch-meghna-rani-return',
    ...launchFromDhaka,
    ...meghnaRani,
    times: ['16:30', '19:00', '20:00'],
  },
  {
    id: 'launch-padma-tara',
    ...launchToDhaka,
    ...padmaTara,
    times: ['23:15', '00:30', '03:00'],
  },
  {
    id: 'launch-padma-tara-return',
    ...launchFromDhaka,
    ...padmaTara,
    times: ['08:30', '11:00', '12:15'],
  },
  {
    id: 'launch-rupali-dheu',
    ...launchToDhaka,
    ...rupaliDheu,
    times: ['00:45', '01:50', '04:30'],
  },
  {
    id: 'launch-rupali-dheu-return',
    ...launchFromDhaka,
    ...rupaliDheu,
    times: ['13:30', '16:10', '17:15'],
  },
  {
    id: 'bus-tin-nodi-morning',
    ...busToDhaka,
    ...tinNodi,
    times: ['07:00', '07:40', '08:15', '10:45'],
  },
  {
    id: 'bus-tin-nodi-afternoon',
    ...busToDhaka,
    ...tinNodi,
    times: ['15:30', '16:10', '16:45', '19:30'],
  },
  {
    id: 'bus-tin-nodi-morning-return',
    ...busFromDhaka,
    ...tinNodi,
    times: ['08:00', '10:30', '11:05', '11:45'],
  },
  {
    id: 'bus-tin-nodi-afternoon-return',
    ...busFromDhaka,
    ...tinNodi,
    times: ['17:00', '19:45', '20:20', '21:00'],
  },
  {
    id: 'bus-dakatia-line',
    ...busToCumilla,
    ...dakatiaLine,
    times: ['08:30', '09:10', '10:50'],
  },
  {
    id: 'bus-dakatia-line-return',
    ...busFromCumilla,
    ...dakatiaLine,
    times: ['16:00', '17:40', '18:20'],
  },
];
