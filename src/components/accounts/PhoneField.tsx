import BookUser from 'lucide-react-native/icons/book-user';
import { useState } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasPhoneFormat } from '../../../server/src/input-rules/account';
import { spacing } from '../../constants/theme';
import { useEnsurePermission } from '../../hooks/usePermission';
import { useDeviceAdapters } from '../../hooks/useServices';
import { formatPhoneInput } from '../../utils/formatInput';
import {
  Card,
  Column,
  IconButton,
  Notice,
  OptionRow,
  Text,
  TextField,
  type TextFieldProps,
} from '../ui';

type ContactsProblem = 'denied' | 'failed' | 'noNumber';

/** A react-hook-form phone field that can be filled from contacts. Typing is always available. */
export function PhoneField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  ...props
}: Partial<TextFieldProps> &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>) {
  const { t } = useTranslation();
  const { contacts } = useDeviceAdapters();
  const ensurePermission = useEnsurePermission();
  const [problem, setProblem] = useState<ContactsProblem | null>(null);
  const [phoneChoices, setPhoneChoices] = useState<string[]>([]);
  const { field, fieldState } = useController({
    control,
    name,
    rules: rules ?? {
      validate: value => hasPhoneFormat(value) || t('accounts.phone.invalid'),
    },
  });

  function changePhone(phone: string) {
    setPhoneChoices([]);
    field.onChange(formatPhoneInput(phone));
  }

  async function fillFromContacts() {
    setProblem(null);
    try {
      if (!(await ensurePermission('contacts'))) {
        return setProblem('denied');
      }
      const contact = await contacts.pickContact();
      if (contact === null) {
        return;
      }
      const phones = [...new Set(contact.phoneNumbers)];
      if (phones.length > 1) {
        setPhoneChoices(phones);
      } else if (phones[0]) {
        changePhone(phones[0]);
      } else {
        setProblem('noNumber');
      }
    } catch {
      setProblem('failed');
    }
  }

  return (
    <Column gap="sm">
      <TextField
        label={label ?? t('accounts.phone.label')}
        placeholder="010-0000-0000"
        keyboardType="phone-pad"
        autoComplete="tel"
        textContentType="telephoneNumber"
        {...props}
        ref={field.ref}
        value={field.value}
        onChangeText={changePhone}
        onBlur={field.onBlur}
        errorMessage={fieldState.error?.message}
        trailing={
          problem !== 'denied' && (
            <IconButton
              icon={BookUser}
              label={t('accounts.phone.fillFromContacts')}
              color="accent"
              background="transparent"
              onPress={fillFromContacts}
              style={styles.contactsButton}
            />
          )
        }
      />
      {problem && (
        <Notice tone="neutral" message={t(`accounts.phone.${problem}`)} />
      )}
      {/* Inline and not a sheet, because this field can itself be inside a sheet. */}
      {phoneChoices.length > 0 && (
        <Card
          isFlush
          role="radiogroup"
          aria-label={t('accounts.phone.chooseNumber')}
        >
          <Text
            aria-hidden
            variant="label"
            color="accent"
            style={styles.choicesTitle}
          >
            {t('accounts.phone.chooseNumber')}
          </Text>
          {phoneChoices.map(phone => (
            <OptionRow
              key={phone}
              label={phone}
              isSelected={false}
              onPress={() => changePhone(phone)}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  contactsButton: { marginRight: -spacing.sm },
  choicesTitle: { paddingHorizontal: 14, paddingTop: spacing.md },
});
