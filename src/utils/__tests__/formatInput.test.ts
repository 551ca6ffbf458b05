import { formatBusinessNumberInput, formatPhoneInput } from '../formatInput';

it.each([
  ['', ''],
  ['01', '01'],
  ['010-', '010'],
  ['0101', '010-1'],
  ['010-1234567', '010-1234-567'],
  ['01012345678', '010-1234-5678'],
  ['023456789', '02-345-6789'],
  ['02-345-67890', '02-3456-7890'],
  ['0313456789', '031-345-6789'],
  ['050712345678', '0507-1234-5678'],
  ['1588-0000', '1588-0000'],
  ['+82 10 1234 5678', '+82 10 1234 5678'],
])('formats the phone input "%s" as "%s"', (text, expectedText) => {
  expect(formatPhoneInput(text)).toBe(expectedText);
});

it.each([
  ['', ''],
  ['123-', '123'],
  ['1234', '123-4'],
  ['1234567891', '123-45-67891'],
  ['123 45 67891', '123 45 67891'],
])('formats the business number input "%s" as "%s"', (text, expectedText) => {
  expect(formatBusinessNumberInput(text)).toBe(expectedText);
});
