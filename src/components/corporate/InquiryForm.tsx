import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAXIMUM_VEHICLE_COUNT,
  parseVehicleCount,
} from '../../../server/src/input-rules/corporate';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import {
  useCreateInquiryMutation,
  type InquiryDirection,
} from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';
import { PhoneField } from '../accounts/PhoneField';
import {
  Card,
  DiscardGuard,
  FailureNotice,
  FormNumberField,
  Screen,
  Section,
  SegmentedControl,
  SubmitButton,
} from '../ui';
import {
  BusinessFields,
  getBusinessValues,
  type Registration,
} from './BusinessFields';
import { BusinessSummary } from './RegistrationCard';

const DIRECTIONS: InquiryDirection[] = ['buy', 'sell'];

interface InquiryFormProps {
  registration: Registration;
  /** The member's own number, as the default contact. */
  phone: string;
  onSent(): void;
}

export function InquiryForm({ registration, phone, onSent }: InquiryFormProps) {
  const { t } = useTranslation();
  const idempotencyKey = useIdempotencyKey();
  const [createInquiry] = useCreateInquiryMutation();
  const form = useForm({
    defaultValues: {
      direction: 'buy' as InquiryDirection,
      vehicleCount: '',
      ...getBusinessValues(registration),
      contactPhone: formatPhone(phone),
    },
  });
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const { field: direction } = useController({ control, name: 'direction' });

  const { submitForm, submitError } = useFormSubmit(form, async values => {
    const vehicleCount = parseVehicleCount(values.vehicleCount) ?? 0;
    await createInquiry({
      body: { ...values, vehicleCount, idempotencyKey },
    }).unwrap();
    onSent();
  });

  return (
    <Screen
      title={t('corporate.form.title')}
      footer={
        <>
          <FailureNotice error={submitError} onRetry={submitForm} />
          <SubmitButton
            label={t('corporate.form.submit')}
            isBusy={isSubmitting}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Section title={t('corporate.form.request')}>
        <SegmentedControl
          label={t('corporate.form.direction')}
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`corporate.form.${value}`),
          }))}
          value={direction.value}
          onChange={direction.onChange}
        />
        <FormNumberField
          control={control}
          name="vehicleCount"
          label={t('corporate.form.vehicleCount')}
          unit={t('corporate.form.vehicleUnit')}
          rules={{
            validate: value =>
              parseVehicleCount(value) !== null ||
              t('corporate.form.vehicleCountInvalid', {
                maximum: MAXIMUM_VEHICLE_COUNT,
              }),
          }}
        />
      </Section>
      <Section title={t('corporate.form.business')}>
        {registration?.state === 'verified' ? (
          <Card>
            <BusinessSummary registration={registration} />
          </Card>
        ) : (
          <BusinessFields
            control={control}
            hint={t('corporate.form.unverifiedHint')}
          />
        )}
        <PhoneField
          control={control}
          name="contactPhone"
          label={t('corporate.form.contactPhone')}
        />
      </Section>
      <DiscardGuard hasUnsavedInput={isDirty} />
    </Screen>
  );
}
