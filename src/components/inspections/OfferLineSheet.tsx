import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  isLineAmountInRange,
  isLineExplained,
  LINE_REASON_NAMES,
  MANUAL_LINE_REASONS,
  MAXIMUM_LINE_AMOUNT_KRW,
  MAXIMUM_LINE_DETAIL_LENGTH,
  MINIMUM_LINE_AMOUNT_KRW,
  parseAmount,
  type ManualLineReason,
} from '../../../server/src/input-rules/inspection';
import { useFormat } from '../../hooks/useFormat';
import type { ManualOfferLine } from '../../services/api/generated';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  FieldError,
  FormNumberField,
  FormTextField,
  Row,
  SegmentedControl,
  Sheet,
  Text,
} from '../ui';
import { formatShare } from './useDeviationText';

const DIRECTIONS = ['deduct', 'add'] as const;

interface LineValues {
  direction: (typeof DIRECTIONS)[number];
  amount: string;
  reason: ManualLineReason | null;
  detail: string;
}

interface OfferLineSheetProps {
  /** Undefined for a new line. */
  line?: ManualOfferLine;
  baseKrw: number;
  onSave(line: ManualOfferLine): void;
  onRemove(): void;
  onClose(): void;
}

export function OfferLineSheet({
  line,
  baseKrw,
  onSave,
  onRemove,
  onClose,
}: OfferLineSheetProps) {
  const { t } = useTranslation();
  const { localize, formatExactPrice, formatSignedPrice } = useFormat();
  const {
    control,
    handleSubmit,
    getValues,
    setValue,
    formState: { isDirty },
  } = useForm<LineValues>({
    defaultValues: {
      direction: line && line.amountKrw > 0 ? 'add' : 'deduct',
      amount: line ? String(Math.abs(line.amountKrw)) : '',
      reason: line?.reason ?? null,
      detail: line?.detail ?? '',
    },
  });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const reasonInput = useController({
    control,
    name: 'reason',
    rules: { required: t('inspections.line.reasonRequired'), deps: 'detail' },
  });
  const [direction, amount] = useWatch({
    control,
    name: ['direction', 'amount'],
  });
  const amountKrw = (parseAmount(amount) ?? 0) * (direction === 'add' ? 1 : -1);

  const validateAmount = (text: unknown) =>
    isLineAmountInRange(parseAmount(String(text)) ?? 0) ||
    t('inspections.line.amountInvalid', {
      minimum: formatExactPrice(MINIMUM_LINE_AMOUNT_KRW),
      maximum: formatExactPrice(MAXIMUM_LINE_AMOUNT_KRW),
    });
  const validateDetail = () =>
    isLineExplained(getValues()) || t('inspections.line.detailRequired');
  const saveLine = handleSubmit(({ reason, detail }) => {
    if (reason !== null) {
      onSave({ reason, detail: detail.trim(), amountKrw });
    }
  });

  const actions = (
    <Row align="stretch">
      {line && (
        <Button
          label={t('inspections.line.remove')}
          icon={Trash}
          variant="destructive"
          onPress={onRemove}
        />
      )}
      <Button
        label={t('common.save')}
        onPress={saveLine}
        style={styles.primary}
      />
    </Row>
  );

  // The question replaces the fields in the same Sheet, because iOS cannot present a second one over it.
  if (isDiscarding) {
    const resumeEditing = () => setIsDiscarding(false);
    return (
      <Sheet
        isVisible
        title={t('common.discard.title')}
        onClose={resumeEditing}
        footer={
          <>
            <Button
              label={t('common.discard.confirm')}
              variant="destructive"
              onPress={onClose}
            />
            <Button
              label={t('common.discard.cancel')}
              variant="secondary"
              onPress={resumeEditing}
            />
          </>
        }
      >
        <Text role="alert" color="textSecondary">
          {t('common.discard.detail')}
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      isVisible
      title={t(`inspections.line.${line ? 'edit' : 'create'}`)}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      footer={actions}
    >
      <SegmentedControl
        label={t('inspections.line.direction')}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`inspections.line.${value}`),
        }))}
        value={direction}
        onChange={value => setValue('direction', value, { shouldDirty: true })}
      />
      <Column gap="sm">
        <FormNumberField
          control={control}
          name="amount"
          rules={{ validate: validateAmount }}
          label={t('inspections.line.amount')}
          unit={t('inspections.won')}
        />
        {isLineAmountInRange(amountKrw) && (
          <Row aria-live="polite" justify="space-between" canWrap>
            <Text
              variant="subtitle"
              color={amountKrw < 0 ? 'negative' : 'positive'}
              hasFigures
            >
              {formatSignedPrice(amountKrw)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('inspections.line.share', {
                share: formatShare(amountKrw, baseKrw),
              })}
            </Text>
          </Row>
        )}
      </Column>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {t('inspections.line.reason')}
        </Text>
        <FieldError message={reasonInput.fieldState.error?.message} />
        <ChipGroup>
          {MANUAL_LINE_REASONS.map(reason => (
            <Chip
              key={reason}
              label={localize(LINE_REASON_NAMES[reason])}
              isSelected={reason === reasonInput.field.value}
              onPress={() => reasonInput.field.onChange(reason)}
            />
          ))}
        </ChipGroup>
      </Column>
      <FormTextField
        control={control}
        name="detail"
        rules={{
          validate: validateDetail,
          maxLength: {
            value: MAXIMUM_LINE_DETAIL_LENGTH,
            message: t('inspections.tooLong', {
              maximum: MAXIMUM_LINE_DETAIL_LENGTH,
            }),
          },
        }}
        label={t('inspections.line.detail')}
        placeholder={t('inspections.line.detailPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={saveLine}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ primary: { flex: 1 } });
