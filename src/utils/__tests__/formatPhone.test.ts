import { formatPhone } from '../formatPhone';

it.each([
  ['+821012345678', '010-1234-5678'],
  ['+8223456789', '02-345-6789'],
  ['+82234567890', '02-3456-7890'],
  ['+82313456789', '031-345-6789'],
  ['+8215880000', '1588-0000'],
  ['+442079460958', '+442079460958'],
])('formats %s as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
