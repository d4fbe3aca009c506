import type { TFunction } from 'i18next';
import type { z } from 'zod';

type Issue = z.core.$ZodRawIssue;

function translateTooSmall(
  issue: Extract<Issue, { code: 'too_small' }>,
  t: TFunction,
): string {
  const min = Number(issue.minimum);
  switch (issue.origin) {
    case 'string':
      return t('validation.tooShort', { min });
    case 'array':
      return t('validation.tooFew', { min });
    default:
      return t(
        issue.inclusive ? 'validation.tooSmall' : 'validation.notAbove',
        { min },
      );
  }
}

function translateTooBig(
  issue: Extract<Issue, { code: 'too_big' }>,
  t: TFunction,
): string {
  const max = Number(issue.maximum);
  switch (issue.origin) {
    case 'string':
      return t('validation.tooLong', {
        max,
        length: String(issue.input).length,
      });
    case 'array':
      return t('validation.tooMany', { max });
    default:
      return t('validation.tooLarge', { max });
  }
}

function translateInvalidType(expectedType: string, t: TFunction): string {
  if (expectedType === 'int') {
    return t('validation.notInteger');
  }
  return t(
    expectedType === 'number' ? 'validation.notNumber' : 'validation.invalid',
  );
}

/**
 * Returns the message that a form shows for a schema issue. A refinement names
 * its translation key in `params.messageKey`; its other params are interpolated.
 */
export function translateIssue(issue: Issue, t: TFunction): string {
  if (issue.code === 'custom') {
    return t(String(issue.params?.messageKey), {
      length: String(issue.input).length,
      ...issue.params,
      defaultValue: t('validation.invalid'),
    });
  }
  if (issue.code === 'invalid_value') {
    return t('validation.choose');
  }
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(issue, t);
    case 'too_big':
      return translateTooBig(issue, t);
    case 'invalid_type':
      return translateInvalidType(issue.expected, t);
    case 'invalid_format':
      return t(
        issue.format === 'email' ? 'validation.email' : 'validation.invalid',
      );
    default:
      return t('validation.invalid');
  }
}
