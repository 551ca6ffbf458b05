import Building from 'lucide-react-native/icons/building-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { AccountType } from '../../services/api/generated';
import { Card, Column, IconTile, OptionRow, Text } from '../ui';

const OPTIONS = [
  { accountType: 'individual', icon: UserRound },
  { accountType: 'corporate', icon: Building },
] as const;

export function AccountTypePicker({
  value,
  onChange,
}: {
  value: AccountType;
  onChange(accountType: AccountType): void;
}) {
  const { t } = useTranslation();
  const label = t('accounts.signUp.accountType');
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Card role="radiogroup" aria-label={label} style={styles.options}>
        {OPTIONS.map(({ accountType, icon }) => (
          <OptionRow
            key={accountType}
            label={t(`accounts.signUp.${accountType}.label`)}
            detail={t(`accounts.signUp.${accountType}.detail`)}
            leading={
              <IconTile
                icon={icon}
                tone={accountType === value ? 'accent' : 'neutral'}
                size={36}
              />
            }
            isSelected={accountType === value}
            onPress={() => onChange(accountType)}
          />
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { padding: spacing.xs, gap: spacing.xs },
});
