import {
  departureSchema,
  TRANSPORT_MODES,
  type Departure,
  type Stop,
  type TransportMode,
} from '../../../src/domain/schedules/schedule';
import { parseAmounts } from '../cells/amounts';
import { createLookup } from '../cells/text';
import { parseTimes } from '../cells/times';
import { parseWeekdays } from '../cells/weekdays';
import { selectColumns } from '../columns';
import { CellError } from '../errors';
import type { ImportFormat } from '../parseFile';
import {
  createIdAssigner,
  createRecordId,
  parseMode,
  readLine,
  readPhone,
  splitList,
} from './commonFields';

/** A comma between digits groups one number; any other comma separates classes. */
const CLASS_SEPARATOR = /[;|\n]|,(?![\d০-৯])/;
const CLASS_NAME_PATTERN = /^(.*?)[\s:ঃ–-]*(?:৳|tk\.?|taka|bdt)?\s*[\d০-৯]/i;

/** Parses `Deck 200`, or `Cabin-900/1200 (non-AC/AC)` as two classes. */
function parseFareClasses(text: string) {
  const name = text.trim().match(CLASS_NAME_PATTERN)?.[1] ?? '';
  const amounts = parseAmounts(text.replace(/\(.*\)/, ''));
  const variants = text.match(/\((.*\/.*)\)/)?.[1]?.split('/') ?? [];
  if (variants.length === amounts.length) {
    return amounts.map((fareBDT, index) => ({
      name: `${name} (${variants[index]?.trim()})`.trim(),
      fareBDT,
    }));
  }
  return [{ name, fareBDT: Math.min(...amounts) }];
}

function parseFares(text: string) {
  const fares = text.split(CLASS_SEPARATOR).flatMap(parseFareClasses);
  if (fares.length === 0) {
    throw new CellError('holds no amount');
  }
  return {
    fareBDT: Math.min(...fares.map(fare => fare.fareBDT)),
    fareClasses: fares.filter(fare => fare.name),
  };
}

function createStopIdLookup(
  stops: Stop[] | null,
  mode: TransportMode,
): (name: string) => string {
  if (!stops) {
    return name => createRecordId(mode, name);
  }
  const findStop = createLookup(
    stops.filter(stop => stop.mode === mode),
    stop => [stop.id, stop.name, stop.nameEn],
    `an imported ${mode} stop`,
  );
  return name => {
    try {
      return findStop(name).id;
    } catch (error) {
      throw error instanceof CellError
        ? new CellError(`has "${name}", which ${error.message}`)
        : error;
    }
  };
}

/** With null `stops`, as in a dry run, stop names are not checked. */
export function createDeparturesFormat(
  existingDepartures: Departure[],
  stops: Stop[] | null,
): ImportFormat {
  const stopIdLookups = new Map(
    TRANSPORT_MODES.map(mode => [mode, createStopIdLookup(stops, mode)]),
  );
  const assignId = createIdAssigner<
    Partial<Pick<Departure, 'mode' | 'operator' | 'stopIds' | 'times'>>
  >(existingDepartures, ({ mode, operator, stopIds, times }) => [
    mode,
    operator,
    stopIds?.[0],
    stopIds?.at(-1),
    times?.[0],
  ]);

  return {
    columns: selectColumns(
      'mode',
      'operator',
      'operatorEn',
      'routeName',
      'routeNameEn',
      'stops',
      'times',
      'days',
      'fare',
      'seats',
      'phone',
    ),
    requiredColumns: [
      'mode',
      'operator',
      'routeName',
      'stops',
      'times',
      'days',
      'fare',
    ],
    columnsByField: {
      stopIds: 'stops',
      daysOfWeek: 'days',
      fareBDT: 'fare',
      fareClasses: 'fare',
      seatsTotal: 'seats',
      counterPhone: 'phone',
    },
    schema: departureSchema,
    readFields(row) {
      const mode = row.parseCell('mode', parseMode);
      const findStopId = (mode && stopIdLookups.get(mode)) ?? createRecordId;
      const stopIds = row.parseCell('stops', text =>
        splitList(text).map(name => findStopId(name)),
      );
      const times = row.parseCell('times', text => parseTimes(splitList(text)));
      if (stopIds && times && stopIds.length !== times.length) {
        row.addProblem(
          'times',
          `has ${times.length} times for ${stopIds.length} stops`,
        );
      }
      return assignId(row, {
        mode,
        operator: readLine(row, 'operator'),
        operatorEn: readLine(row, 'operatorEn'),
        routeName: readLine(row, 'routeName'),
        routeNameEn: readLine(row, 'routeNameEn'),
        stopIds,
        times,
        daysOfWeek: row.parseCell('days', parseWeekdays),
        ...row.parseCell('fare', parseFares),
        seatsTotal: row.getText('seats'),
        counterPhone: readPhone(row, 'contact'),
      });
    },
  };
}
