import type { AreaId } from '../../../src/domain/geo/areas';
import type { Coordinates } from '../../../src/domain/geo/coordinates';

interface Locality extends Coordinates {
  name: string;
  area: AreaId;
}

/** Approximate centres of bazaars and neighbourhoods. The centre of an area can be in a river. */
export const LOCALITIES = {
  hospitalRoad: {
    name: 'হাসপাতাল রোড',
    area: 'chandpur-sadar',
    lat: 23.2242,
    lng: 90.6535,
  },
  kalibari: {
    name: 'কালীবাড়ি',
    area: 'chandpur-sadar',
    lat: 23.2262,
    lng: 90.6547,
  },
  missionRoad: {
    name: 'মিশন রোড',
    area: 'chandpur-sadar',
    lat: 23.2275,
    lng: 90.661,
  },
  stadiumRoad: {
    name: 'স্টেডিয়াম রোড',
    area: 'chandpur-sadar',
    lat: 23.2311,
    lng: 90.6652,
  },
  busStand: {
    name: 'চাঁদপুর বাসস্ট্যান্ড',
    area: 'chandpur-sadar',
    lat: 23.2334,
    lng: 90.6658,
  },
  shologhar: {
    name: 'ষোলঘর',
    area: 'chandpur-sadar',
    lat: 23.2345,
    lng: 90.6712,
  },
  baburhat: {
    name: 'বাবুরহাট',
    area: 'chandpur-sadar',
    lat: 23.2593,
    lng: 90.6965,
  },
  boroStation: {
    name: 'বড় স্টেশন',
    area: 'chandpur-sadar',
    lat: 23.2302,
    lng: 90.6455,
  },
  puranBazar: {
    name: 'পুরান বাজার',
    area: 'chandpur-sadar',
    lat: 23.218,
    lng: 90.6465,
  },
  hajiganjBazar: {
    name: 'হাজীগঞ্জ বাজার',
    area: 'hajiganj',
    lat: 23.2525,
    lng: 90.852,
  },
  aliganj: { name: 'আলীগঞ্জ', area: 'hajiganj', lat: 23.2508, lng: 90.8738 },
  bakila: { name: 'বাকিলা বাজার', area: 'hajiganj', lat: 23.275, lng: 90.7788 },
  faridganjBazar: {
    name: 'ফরিদগঞ্জ বাজার',
    area: 'faridganj',
    lat: 23.1306,
    lng: 90.7466,
  },
  rupsha: { name: 'রূপসা', area: 'faridganj', lat: 23.1335, lng: 90.7854 },
  algiBazar: {
    name: 'আলগী বাজার',
    area: 'haimchar',
    lat: 23.0946,
    lng: 90.6626,
  },
  kachuaBazar: {
    name: 'কচুয়া বাজার',
    area: 'kachua',
    lat: 23.3428,
    lng: 90.8971,
  },
  sachar: { name: 'সাচার', area: 'kachua', lat: 23.4502, lng: 90.8536 },
  chhengarchar: {
    name: 'ছেংগারচর বাজার',
    area: 'matlab-north',
    lat: 23.4371,
    lng: 90.634,
  },
  mohanpur: {
    name: 'মোহনপুর',
    area: 'matlab-north',
    lat: 23.3972,
    lng: 90.6015,
  },
  matlabBazar: {
    name: 'মতলব বাজার',
    area: 'matlab-south',
    lat: 23.3468,
    lng: 90.7045,
  },
  narayanpur: {
    name: 'নারায়ণপুর',
    area: 'matlab-south',
    lat: 23.3553,
    lng: 90.7891,
  },
  meher: { name: 'মেহের', area: 'shahrasti', lat: 23.2452, lng: 90.9433 },
  thakurBazar: {
    name: 'ঠাকুর বাজার',
    area: 'shahrasti',
    lat: 23.229,
    lng: 90.9498,
  },
} satisfies Record<string, Locality>;

export type LocalityId = keyof typeof LOCALITIES;
