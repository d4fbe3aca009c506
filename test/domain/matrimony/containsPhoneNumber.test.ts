import { containsPhoneNumber } from '../../../src/domain/matrimony/containsPhoneNumber';

it.each([
  'Call 01000000001',
  'কল করুন ০১০০০-০০০০০১ নম্বরে',
  '+880 1000 000001',
  '0 1 0 0 0 0 0 0 0 0 1',
  'imo:(010) 00.000.001',
  '1000000001',
])('finds the number in %j', text => {
  expect(containsPhoneNumber(text)).toBe(true);
});

it.each([
  'SSC 2012, HSC 2014, BSc 2018',
  'Studied 2010-2014, 2016 2018',
  'উচ্চতা ৫ ফুট ৪ ইঞ্চি, বেতন ৪৫,০০০ টাকা',
  'Working since 01/01/2019',
])('finds no number in %j', text => {
  expect(containsPhoneNumber(text)).toBe(false);
});
