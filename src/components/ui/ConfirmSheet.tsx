import { useTranslation } from 'react-i18next';
import { Button, SubmitButton } from './Button';
import { FailureNotice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** True for an action that needs no server, which stays enabled offline. */
  isLocal?: boolean;
  isBusy?: boolean;
  error?: unknown;
  onConfirm(): void;
}

export function ConfirmSheet({
  detail,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLocal,
  isBusy,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const ConfirmButton = isLocal ? Button : SubmitButton;
  const footer = (
    <>
      <ConfirmButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textSecondary">{detail}</Text>
      {children}
      <FailureNotice error={error} />
    </Sheet>
  );
}
