import type { TFunction } from 'i18next';
import type { PriceUnit } from '../domain/listings/listing';
import { toBanglaDigits } from '../domain/text/digits';
import type { Language } from '../domain/text/language';
import { isMobilePhone } from '../domain/text/phone';

const METERS_PER_KILOMETER = 1000;

export function formatDigits(
  value: string | number,
  language: Language,
): string {
  return language === 'bn' ? toBanglaDigits(String(value)) : String(value);
}

/** Groups in lakhs: 1250000 becomes 12,50,000. */
export function formatNumber(value: number, language: Language): string {
  const groupedText = String(value).replace(/\d+/, integerPart =>
    integerPart.replace(/\B(?=(\d{2})*\d{3}$)/g, ','),
  );
  return formatDigits(groupedText, language);
}

export function createNumberFormats(t: TFunction, language: Language) {
  function formatPrice(amountBDT: number, unit?: PriceUnit | null): string {
    return t(`formats.price.${unit ?? 'fixed'}`, {
      price: `৳${formatNumber(amountBDT, language)}`,
    });
  }

  function formatPhone(phone: string): string {
    return formatDigits(
      isMobilePhone(phone) ? `${phone.slice(0, 5)}-${phone.slice(5)}` : phone,
      language,
    );
  }

  function formatDistance(meters: number): string {
    const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
    if (roundedMeters < METERS_PER_KILOMETER) {
      return t('formats.meters', { value: roundedMeters });
    }
    const kilometers = meters / METERS_PER_KILOMETER;
    return t('formats.kilometers', {
      value: Number(kilometers.toFixed(kilometers < 10 ? 1 : 0)),
    });
  }

  return {
    formatDigits: (value: string | number) => formatDigits(value, language),
    formatNumber: (value: number) => formatNumber(value, language),
    formatPrice,
    formatPhone,
    formatDistance,
  };
}
