import type {
  Stop,
  TransportMode,
} from '../../../src/domain/schedules/schedule';

type StopRow = [
  key: string,
  name: string,
  nameEn: string,
  lat: number,
  lng: number,
];

function createStops(mode: TransportMode, rows: StopRow[]): Stop[] {
  return rows.map(([key, name, nameEn, lat, lng]) => ({
    id: `${mode}-${key}`,
    mode,
    name,
    nameEn,
    lat,
    lng,
  }));
}

export const SAMPLE_STOPS = [
  ...createStops('train', [
    ['chandpur', 'চাঁদপুর', 'Chandpur', 23.23, 90.6441],
    ['chandpur-court', 'চাঁদপুর কোর্ট', 'Chandpur Court', 23.2255, 90.6552],
    ['modhu-road', 'মধু রোড', 'Modhu Road', 23.2443, 90.7556],
    ['hajiganj', 'হাজীগঞ্জ', 'Hajiganj', 23.2584, 90.8444],
    ['meher', 'মেহের', 'Meher', 23.2452, 90.9433],
    ['chitoshi-road', 'চিতোষী রোড', 'Chitoshi Road', 23.2357, 91.0294],
    ['laksam', 'লাকসাম', 'Laksam', 23.2546, 91.1241],
    ['nangolkot', 'নাঙ্গলকোট', 'Nangolkot', 23.1654, 91.2014],
    ['hasanpur', 'হাসানপুর', 'Hasanpur', 23.1355, 91.2371],
    ['feni', 'ফেনী', 'Feni', 23.0133, 91.4035],
    ['kumira', 'কুমিরা', 'Kumira', 22.505, 91.7159],
    ['chattogram', 'চট্টগ্রাম', 'Chattogram', 22.3339, 91.8301],
  ]),
  ...createStops('bus', [
    ['chandpur', 'চাঁদপুর বাস টার্মিনাল', 'Chandpur Terminal', 23.2334, 90.6658],
    ['hajiganj', 'হাজীগঞ্জ', 'Hajiganj', 23.2506, 90.8443],
    ['kachua', 'কচুয়া', 'Kachua', 23.3418, 90.8981],
    ['sayedabad', 'ঢাকা সায়েদাবাদ', 'Dhaka Sayedabad', 23.715, 90.427],
    ['cumilla', 'কুমিল্লা', 'Cumilla', 23.44, 91.176],
  ]),
  ...createStops('launch', [
    ['chandpur', 'চাঁদপুর লঞ্চঘাট', 'Chandpur Ghat', 23.2332, 90.6486],
    ['mohonpur', 'মোহনপুর', 'Mohonpur', 23.3952, 90.5976],
    ['sadarghat', 'ঢাকা সদরঘাট', 'Dhaka Sadarghat', 23.7059, 90.4092],
  ]),
];
