import { NativeModules } from 'react-native';

const openContactSelection = jest.fn();
NativeModules.SelectContact = { openContactSelection };
const { contacts } = require('../contacts');

it('returns every number of the chosen contact', async () => {
  openContactSelection.mockResolvedValue({
    name: 'Office',
    phones: [{ number: '010-1' }, { number: '02-2' }],
  });
  expect(await contacts.pickContact()).toEqual({
    name: 'Office',
    phoneNumbers: ['010-1', '02-2'],
  });
});

it('returns null when the user cancels', async () => {
  openContactSelection.mockRejectedValue({ code: 'E_CONTACT_CANCELLED' });
  expect(await contacts.pickContact()).toBeNull();
});

it('opens again after a failure', async () => {
  openContactSelection
    .mockRejectedValueOnce({ code: 'E_CONTACT_EXCEPTION' })
    .mockResolvedValue({ phones: [] });
  await expect(contacts.pickContact()).rejects.toEqual({
    code: 'E_CONTACT_EXCEPTION',
  });
  expect(await contacts.pickContact()).toEqual({ name: '', phoneNumbers: [] });
});
