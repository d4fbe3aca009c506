import type { WeekInterval } from '../hours/weeklyHours';
import { memoize } from '../search/memoize';
import type { ListingSummary as Summary } from './summary';

/** A summary without field names. Installed apps read by position, so only append columns. */
type PackedRow = [
  id: Summary['id'],
  categoryId: Summary['categoryId'],
  kind: Summary['kind'],
  area: Summary['area'],
  phone: Summary['phone'],
  lat: Summary['lat'],
  lng: Summary['lng'],
  priceBDT: Summary['priceBDT'],
  priceUnit: Summary['priceUnit'],
  coverPhotoId: Summary['coverPhotoId'],
  attrs: Summary['attrs'],
  packedIntervals: string,
  title: Summary['title'],
  spelling: string,
  titleKeys: string,
  descriptionKeys: string,
];

/** Writes each boundary as the minutes since the previous one, which repeat daily and compress well. */
function packIntervals(intervals: WeekInterval[]): string {
  return intervals
    .flat()
    .map((minute, index, minutes) => minute - (minutes[index - 1] ?? 0))
    .join();
}

function unpackIntervals(packedIntervals: string): WeekInterval[] {
  const deltas: number[] = JSON.parse(`[${packedIntervals}]`);
  const intervals: WeekInterval[] = [];
  let end = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    const start = end + deltas[index]!;
    end = start + deltas[index + 1]!;
    intervals.push([start, end]);
  }
  return intervals;
}

/** Listings with the same hours share one array. */
const getIntervals = memoize(unpackIntervals);

export function packRow(summary: Summary): PackedRow {
  return [
    summary.id,
    summary.categoryId,
    summary.kind,
    summary.area,
    summary.phone,
    summary.lat,
    summary.lng,
    summary.priceBDT,
    summary.priceUnit,
    summary.coverPhotoId,
    summary.attrs,
    packIntervals(summary.openIntervals),
    summary.title,
    summary.searchKeys.spelling,
    summary.searchKeys.title,
    summary.searchKeys.description,
  ];
}

/** Reverses `packRow`. */
export function unpackRow(row: PackedRow): Summary {
  // Indexed access: array destructuring uses an iterator, which is slow without a JIT.
  return {
    id: row[0],
    categoryId: row[1],
    kind: row[2],
    area: row[3],
    phone: row[4],
    lat: row[5],
    lng: row[6],
    priceBDT: row[7],
    priceUnit: row[8],
    coverPhotoId: row[9],
    attrs: row[10],
    openIntervals: getIntervals(row[11]),
    title: row[12],
    searchKeys: { spelling: row[13], title: row[14], description: row[15] },
  };
}
