import { createPhoneUrl, parsePhone } from '../phone';

const DIALABLE_NUMBERS = [
  ['(555) 010-0199', 'tel:5550100199'],
  ['+1 555.010.0199', 'tel:+15550100199'],
  ['555-010-0199 ext. 12', 'tel:5550100199,12'],
  ['555-010-0199,,1234#', 'tel:5550100199,,1234%23'],
  ['1-800-555-TEST', 'tel:18005558378'],
];

test.each(DIALABLE_NUMBERS)('parsePhone stores %j as typed', (text) => {
  expect(parsePhone(text)).toEqual({ isValid: true, value: text });
});

test.each(DIALABLE_NUMBERS)('createPhoneUrl turns %j into %s', (text, url) => {
  expect(createPhoneUrl(text)).toBe(url);
});

test.each([
  '555',
  '555-010-0199 1234',
  '555-0199 / 555-0200',
  '555-0199 pin',
  'ask my officer',
  '555-010-0199 PIN 12',
  '*21*5550100199#',
  '555-010-0199 or 555-010-0100',
])('parsePhone rejects %j', (text) => {
  expect(parsePhone(text)).toEqual({
    error: 'Enter only the phone number, like 555-010-0199.',
    isValid: false,
  });
});
