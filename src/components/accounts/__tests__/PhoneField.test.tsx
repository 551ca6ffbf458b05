import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderApp } from '../../../../test/renderApp';
import { PhoneField } from '../PhoneField';

function PhoneForm() {
  const { control } = useForm({ defaultValues: { phone: '' } });
  return <PhoneField control={control} name="phone" />;
}

async function fillFromContacts(pickContact) {
  await renderApp({
    element: <PhoneForm />,
    adapters: { contacts: { pickContact } },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Fill from contacts' }));
}

it('leaves typing available after the picker fails', async () => {
  await fillFromContacts(() => Promise.reject(new Error('Picker is busy')));
  await screen.findByText('Contacts did not open. Type the number instead.');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '01012345678');
  expect(screen.getByDisplayValue('010-1234-5678')).toBeTruthy();
});

it('explains a contact without a number', async () => {
  await fillFromContacts(async () => ({ name: '연락처', phoneNumbers: [] }));
  expect(
    await screen.findByText('That contact has no phone number.'),
  ).toBeTruthy();
});
