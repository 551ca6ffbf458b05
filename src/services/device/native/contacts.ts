import { selectContact } from 'react-native-select-contact';
import type { ContactPicker } from '../types';

export const contacts: ContactPicker = {
  // selectContact calls openContactSelection directly; selectContactPhone needs an action sheet that is not autolinked.
  async pickContact() {
    const contact = await selectContact();
    return (
      contact && {
        name: contact.name ?? '',
        phoneNumbers: contact.phones.map(phone => phone.number),
      }
    );
  },
};
