import writeXlsxFile from 'write-excel-file/universal';
import {
  COLLECTIONS_BY_IMPORT_TYPE,
  type ImportType,
} from '../../../scripts/importer/formats';
import { importFile, writeImportFile } from '../../support/importFiles';

const CLEAN_CSV = `type,name,phone,area,lat,lng
police,Hajiganj Police,01000000101,Hajiganj,23.25,90.85
fire,Kachua Fire,01000000102,Kachua,,
`;

const BAD_ROWS =
  'police,No Area,01000000103,Dhaka,,\nclinic,Bad Row,0100,Kachua,23.3,\n';

function runDry(type: ImportType, content: string | Buffer, options = {}) {
  return importFile({
    type,
    filePath: writeImportFile(content),
    isDryRun: true,
    ...options,
  });
}

async function readRecords(type: ImportType, content: string) {
  return JSON.parse((await runDry(type, content)).stdout);
}

it('prints the normalised rows as JSON', async () => {
  expect(await readRecords('contacts', CLEAN_CSV)).toMatchObject([
    {
      type: 'police',
      name: 'Hajiganj Police',
      phone: '01000000101',
      area: 'hajiganj',
      lat: 23.25,
      lng: 90.85,
    },
    {
      type: 'fire',
      name: 'Kachua Fire',
      phone: '01000000102',
      area: 'kachua',
      lat: null,
      lng: null,
    },
  ]);
});

it.each([
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  [
    'a title above the header',
    `Contacts, Chandpur, 2027\n\n${CLEAN_CSV.replaceAll(',', ';')}`,
  ],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,,\n')],
  [
    'headers in another case',
    CLEAN_CSV.replace(/.*/, 'TYPE, Name ,Phone No.,Area,Latitude,Longitude'),
  ],
  [
    'Bangla headers',
    CLEAN_CSV.replace(/.*/, 'ধরন,নাম,মোবাইল নম্বর,উপজেলা,অক্ষাংশ,দ্রাঘিমাংশ'),
  ],
  [
    'Bangla digits',
    CLEAN_CSV.replace('01000000101', '০১০০০০০০১০১').replace('23.25', '২৩.২৫'),
  ],
  [
    'a country code and hyphens',
    CLEAN_CSV.replace('01000000101', '+880 1000-000101'),
  ],
  ['dropped leading zeros', CLEAN_CSV.replaceAll(',010', ',10')],
  [
    'Bangla values',
    CLEAN_CSV.replace(',Kachua,', ',কচু\u09dfা,').replace('police,', 'পুলিশ,'),
  ],
  [
    'placeholders in empty cells',
    CLEAN_CSV.replace('Kachua,,', 'Kachua,N/A,-'),
  ],
  ['control characters', CLEAN_CSV.replace('Kachua Fire', 'Kachua Fire\u0000')],
  ['a repeated header and rows', CLEAN_CSV + CLEAN_CSV],
])('gives the same rows for a file with %s', async (_description, content) => {
  expect(await readRecords('contacts', content)).toEqual(
    await readRecords('contacts', CLEAN_CSV),
  );
});

it('gives the same rows for a workbook with numeric cells', async () => {
  const workbook = await writeXlsxFile([
    ['Emergency contacts'],
    ['type', 'name', 'phone', 'area', 'lat', 'lng'],
    ['police', 'Hajiganj Police', 1000000101, 'Hajiganj', 23.25, 90.85],
    ['fire', 'Kachua Fire', 8801000000102, 'Kachua'],
  ]).toBlob();

  const { stdout } = await importFile({
    type: 'contacts',
    filePath: writeImportFile(
      Buffer.from(await workbook.arrayBuffer()),
      'rows.xlsx',
    ),
    isDryRun: true,
  });

  expect(JSON.parse(stdout)).toEqual(await readRecords('contacts', CLEAN_CSV));
});

it('lists every problem by row, column and cause, and prints no rows', async () => {
  expect(await runDry('contacts', CLEAN_CSV + BAD_ROWS)).toEqual({
    exitCode: 1,
    stdout: '',
    stderrLines: [
      expect.stringContaining('row 4, column area: "Dhaka" is not one of'),
      expect.stringContaining('row 5, column type: "clinic" is not one of'),
      expect.stringContaining(
        'row 5, column phone: "0100" is not a mobile number',
      ),
      expect.stringContaining('row 5, column lng: the cell is empty'),
      expect.stringContaining('Nothing was written'),
    ],
  });
});

it('keeps the valid rows with --skip-invalid', async () => {
  const { exitCode, stdout } = await runDry('contacts', CLEAN_CSV + BAD_ROWS, {
    shouldSkipInvalid: true,
  });

  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toHaveLength(2);
});

it('rejects a cell that holds a formula error', async () => {
  const { stderrLines } = await runDry(
    'contacts',
    CLEAN_CSV.replace('Kachua Fire', '#REF!'),
  );

  expect(stderrLines[0]).toContain(
    'column name: "#REF!" is the error of a spreadsheet formula',
  );
});

it('rejects two rows that give one record different values', async () => {
  const { stderrLines } = await runDry(
    'contacts',
    `${CLEAN_CSV}fire,Kachua Fire,01000000102,Hajiganj,,`,
  );

  expect(stderrLines[0]).toContain('row 4: describes the same record as row 3');
});

it.each([
  ['over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'the limit is 10 MB'],
  [
    'over 20,000 rows',
    CLEAN_CSV + 'fire,Station,102,,,\n'.repeat(19_999),
    'the limit is 20000',
  ],
  ['in UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le'), 'not UTF-8'],
  [
    'without a phone column',
    'type,name\npolice,Station',
    'no column for phone',
  ],
  ['without data rows', 'type,name,phone\n', 'no data rows'],
  [
    'with an unclosed quote',
    `${CLEAN_CSV}fire,"Station,102`,
    'row 4: Quoted field unterminated',
  ],
])('refuses a file %s', async (_description, content, expectedMessage) => {
  await expect(runDry('contacts', content)).rejects.toThrow(expectedMessage);
});

it.each(Object.keys(COLLECTIONS_BY_IMPORT_TYPE) as ImportType[])(
  'accepts the %s template without warnings',
  async type => {
    const result = await importFile({
      type,
      filePath: `docs/templates/${type}.csv`,
      isDryRun: true,
    });

    expect(result).toMatchObject({ exitCode: 0, stderrLines: [] });
  },
);

describe('listings', () => {
  const header = 'category,title,phone,area,price,hours\n';

  it('resolves a name that a category shares with its child to the child', async () => {
    const [listing] = await readRecords(
      'listings',
      `${header}হাসপাতাল,City Care,01000000201,Kachua,,`,
    );

    expect(listing.categoryId).toBe('hospital');
  });

  it('keeps hours and fees that the fields cannot hold in the description', async () => {
    const [listing] = await readRecords(
      'listings',
      `${header}doctor,Dr. Rahman,01000000201,Kachua,৳500–800,By appointment`,
    );

    expect(listing).toMatchObject({
      priceBDT: 500,
      hours: [],
      description: 'By appointment\n৳500–800',
    });
  });

  it('reads a count in scientific notation that has every digit', async () => {
    const [listing] = await readRecords(
      'listings',
      'category,title,phone,area,experienceYears\ndoctor,Dr. Rahman,01000000201,Kachua,2.0E+01',
    );

    expect(listing.attrs.experienceYears).toBe(20);
  });

  it.each([
    ['price', '01000000201,Kachua,2.0E+03'],
    ['phone', '1.71235E+09,Kachua,500'],
  ])(
    'rejects a %s that lost digits to scientific notation',
    async (column, cells) => {
      const { stderrLines } = await runDry(
        'listings',
        `${header}doctor,Dr. Rahman,${cells},`,
      );

      expect(stderrLines[0]).toMatch(
        new RegExp(`column ${column}: .* is in scientific notation`),
      );
    },
  );

  it('knows the categories of the --categories file', async () => {
    const { stdout } = await runDry(
      'listings',
      `${header}Tailors,Moon Tailors,01000000201,Kachua,,`,
      { categoriesPath: 'docs/templates/categories.csv' },
    );

    expect(JSON.parse(stdout)).toMatchObject([
      { categoryId: 'tailoring', kind: 'service' },
    ]);
  });
});

it('reads the fare classes of a departure', async () => {
  const [departure] = await readRecords(
    'departures',
    'mode,operator,route,stops,times,days,fare\nলঞ্চ,MV Test,River,A > B,23:15 > 03:00,daily,"ডেক -২০০ টাকা, কেবিন-900/1,200 টাকা (নন এসি/এসি)"',
  );

  expect(departure).toMatchObject({
    fareBDT: 200,
    fareClasses: [
      { name: 'ডেক', fareBDT: 200 },
      { name: 'কেবিন (নন এসি)', fareBDT: 900 },
      { name: 'কেবিন (এসি)', fareBDT: 1200 },
    ],
  });
});
