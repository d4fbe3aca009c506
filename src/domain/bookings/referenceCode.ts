export const REFERENCE_CODE_LENGTH = 6;
/** Omits 0, 1, I, L and O, which are easily misread. */
export const REFERENCE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** `K7M 42Q`. */
export function formatReferenceCode(code: string): string {
  const groupLength = REFERENCE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
