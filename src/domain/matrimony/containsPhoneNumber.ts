import { toAsciiDigits } from '../text/digits';

/** Up to three characters that are neither digits nor Latin or Bangla letters. */
const SEPARATOR = '[^\\dA-Za-z\\u0980-\\u09ff]{0,3}';

/** A mobile number with any separators, or ten adjacent digits. A list of years matches neither. */
const PHONE_PATTERN = new RegExp(
  `(^|\\D|88)0${SEPARATOR}1(${SEPARATOR}\\d){9}|\\d{10}`,
);

export function containsPhoneNumber(text: string): boolean {
  return PHONE_PATTERN.test(toAsciiDigits(text));
}
