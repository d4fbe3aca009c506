import { toAsciiDigits } from '../../../src/domain/text/digits';
import {
  contactPhoneSchema,
  isMobilePhone,
  normalizePhone,
} from '../../../src/domain/text/phone';
import { CellError } from '../errors';

const EXTENSION_PATTERN = /ext\.?:?\s*\d.*/is;
/** A bracket that holds words, such as a name or calling hours. */
const ANNOTATION_PATTERN = /\([^)]*\p{L}[^)]*\)/gu;
const NUMBER_PATTERN = /\+?\d[\d ().\u2010-\u2015-]*/g;
/** Five-digit short codes start with 1. Other numbers of this length lack an area code. */
const LOCAL_NUMBER_PATTERN = /^[2-9]\d{4,8}$/;

function normalizeNumber(text: string): string {
  // A spreadsheet that treats the cell as a number drops its leading zero.
  return normalizePhone(text).replace(/^(?=[12]\d{9}$)/, '0');
}

function isDialable(phone: string): boolean {
  return (
    contactPhoneSchema.safeParse(phone).success &&
    !LOCAL_NUMBER_PATTERN.test(phone)
  );
}

/** Spaces group the digits of one number, unless they separate complete mobile numbers. */
function splitNumbers(text: string): string[] {
  const phones: string[] = [];
  let digits = '';
  for (const group of text.split(' ')) {
    digits += group;
    if (isMobilePhone(normalizeNumber(digits))) {
      phones.push(normalizeNumber(digits));
      digits = '';
    }
  }
  const remainder = normalizeNumber(digits);
  if (remainder === '') {
    return phones;
  }
  return remainder.startsWith('0') && isDialable(remainder)
    ? [...phones, remainder]
    : [normalizeNumber(text)];
}

/** Returns every usable number in a cell, in order. Throws when there is none. */
export function parsePhones(
  text: string,
  type: 'mobile' | 'contact',
): [string, ...string[]] {
  const numbersText = toAsciiDigits(text)
    .replace(ANNOTATION_PATTERN, ',')
    .replace(EXTENSION_PATTERN, '')
    .replace(/\.0$/, '');
  const numbers = (numbersText.match(NUMBER_PATTERN) ?? []).flatMap(
    splitNumbers,
  );
  const [firstPhone, ...otherPhones] = numbers.filter(
    type === 'mobile' ? isMobilePhone : isDialable,
  );
  if (firstPhone) {
    return [firstPhone, ...otherPhones];
  }

  const [number = ''] = numbers;
  if (number.length <= 1) {
    throw new CellError('holds no phone number');
  }
  if (type === 'mobile') {
    throw new CellError(
      `is not a mobile number of 11 digits starting with 01 (it has ${number.length} digits)`,
    );
  }
  throw new CellError(
    LOCAL_NUMBER_PATTERN.test(number)
      ? 'has no area code; write the number as it is dialled from a mobile, starting with 0'
      : `is not a mobile number, a landline or a short code (it has ${number.length} digits)`,
  );
}
