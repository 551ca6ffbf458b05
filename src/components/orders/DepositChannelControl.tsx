import { useTranslation } from 'react-i18next';
import type { DepositChannel } from '../../services/api/generated';
import { Column, SegmentedControl, Text } from '../ui';

const CHANNELS = ['card', 'transfer'] as const;

export function DepositChannelControl(props: {
  value: DepositChannel;
  onChange(channel: DepositChannel): void;
}) {
  const { t } = useTranslation();
  const label = t('checkout.deposit.channel');
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <SegmentedControl
        {...props}
        label={label}
        options={CHANNELS.map(value => ({
          value,
          label: t(`checkout.deposit.${value}`),
        }))}
      />
    </Column>
  );
}
