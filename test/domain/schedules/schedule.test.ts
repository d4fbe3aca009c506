import {
  departureFormSchema,
  toDepartureFormValues,
} from '../../../src/domain/schedules/departureForm';
import {
  departureSchema,
  type Departure,
} from '../../../src/domain/schedules/schedule';
import { buildDeparture } from '../../support/departures';

const DECK = { name: 'Deck', nameEn: '', fareBDT: 200 };

describe('departureSchema', () => {
  it.each<[string, Partial<Departure>, (string | number)[]]>([
    ['a missing time', { times: ['21:00', '00:30'] }, ['times']],
    ['a repeated stop', { stopIds: ['a', 'b', 'a'] }, ['stopIds', 2]],
    [
      'times that pass midnight three times',
      {
        stopIds: ['a', 'b', 'c', 'd'],
        times: ['12:00', '11:00', '10:00', '09:00'],
      },
      ['stopIds', 3],
    ],
    [
      'a repeated fare class',
      { fareClasses: [DECK, DECK] },
      ['fareClasses', 1, 'name'],
    ],
    [
      'a fareBDT that is not the lowest class fare',
      { fareBDT: 150, fareClasses: [DECK] },
      ['fareBDT'],
    ],
  ])('rejects %s', (_description, overrides, expectedPath) => {
    const { error } = departureSchema.safeParse(buildDeparture(overrides));

    expect(error?.issues).toMatchObject([{ path: expectedPath }]);
  });
});

describe('departureFormSchema', () => {
  const departure = buildDeparture({ fareClasses: [DECK] });
  const values = toDepartureFormValues(departure, '01000000002');

  it('returns an unedited departure unchanged', () => {
    expect(departureFormSchema.parse(values)).toEqual({
      record: departure,
      managerPhone: '01000000002',
    });
  });

  it('converts blank optional fields to null', () => {
    expect(
      departureFormSchema.parse({
        ...values,
        seatsTotal: '',
        counterPhone: ' ',
        managerPhone: '',
      }),
    ).toMatchObject({
      record: { seatsTotal: null, counterPhone: null },
      managerPhone: null,
    });
  });

  it('accepts Bangla digits', () => {
    expect(
      departureFormSchema.parse({
        ...values,
        seatsTotal: '৪০',
        managerPhone: '+৮৮০ ১০০০-০০০০০১',
      }),
    ).toMatchObject({
      record: { seatsTotal: 40 },
      managerPhone: '01000000001',
    });
  });

  it("reports a repeated stop at the form's own field", () => {
    const { error } = departureFormSchema.safeParse({
      ...values,
      stops: [...values.stops, values.stops[0]],
    });

    expect(error?.issues).toMatchObject([{ path: ['stops', 3, 'stopId'] }]);
  });
});
