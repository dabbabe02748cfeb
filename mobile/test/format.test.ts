import { expect, test } from '@jest/globals';
import { formatRelativeDay, formatRelativeTime } from '../src/format/dates';
import { formatCount, formatPrice, formatShortPrice } from '../src/format/numbers';

const CURRENT_TIME = new Date(2027, 2, 1, 0, 30).getTime();

test.each([
  ['2027-03-02', 'today'],
  ['2027-03-01', 'today'],
  ['2027-02-28', 'yesterday'],
  ['2027-02-16', '13 days ago'],
  ['2027-02-15', '2 weeks ago'],
  ['2027-01-01', '2 months ago'],
  ['2026-03-02', '11 months ago'],
  ['2026-03-01', '1 year ago'],
])('formatRelativeDay formats %s as "%s"', (localDate, expectedText) => {
  expect(formatRelativeDay(localDate, '2027-03-01')).toBe(expectedText);
});

test.each([
  ['2027-03-01T00:45', 'just now'],
  ['2027-02-28T23:31', '59 min'],
  ['2027-02-28T22:30', '2 h'],
  ['2027-02-25T12:00', '3 d'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('formatRelativeTime formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, CURRENT_TIME)).toBe(expectedText);
});

test('formatCount groups digits and selects the plural', () => {
  expect([0, 1, 1204].map((count) => formatCount(count, 'dress', 'dresses'))).toEqual([
    '0 dresses',
    '1 dress',
    '1,204 dresses',
  ]);
});

test('formatPrice rounds to the minor unit of the currency', () => {
  expect(formatPrice(180 / 14, 'GBP')).toBe('£12.86');
  expect(formatPrice(1200.4, 'JPY')).toMatch(/¥1,200$/);
});

test('formatShortPrice rounds amounts from 1,000 upwards to the major unit', () => {
  expect([999.99, 1000, 5596.5].map((amount) => formatShortPrice(amount, 'GBP'))).toEqual([
    '£999.99',
    '£1,000',
    '£5,597',
  ]);
});
