import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { MAXIMUM_NOTES_LENGTH } from '../../../server/src/input-rules/inspection';
import { colors } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import {
  useInspectionForm,
  type InspectionFormState,
} from '../../hooks/useInspectionForm';
import type { AppraiserJobDetail } from '../../services/api/generated';
import { PhotoPickerGrid } from '../photos/PhotoPickerGrid';
import {
  Card,
  Column,
  Divider,
  FailureNotice,
  FieldError,
  FormTextField,
  Row,
  Screen,
  Section,
  SubmitButton,
  Text,
  ValueRow,
} from '../ui';
import { MileageField } from '../vehicles/MileageField';
import { VehicleSummary } from '../vehicles/VehicleSummary';
import { OfferLinesEditor } from './OfferLinesEditor';

function FormFooter({ form }: { form: InspectionFormState }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isPositive = form.totalKrw > 0;
  const isProvisional = form.correction.status === 'deferred';
  return (
    <>
      <FailureNotice error={form.error} />
      {form.isBlockedByUploads && (
        <FieldError message={t('photos.incomplete')} />
      )}
      {!isPositive && (
        <FieldError message={t('inspections.form.nonPositive')} />
      )}
      <ValueRow
        isEmphasized
        label={t(
          isProvisional
            ? 'inspections.form.provisionalTotal'
            : 'inspections.finalOffer',
        )}
        value={formatPrice(form.totalKrw)}
      />
      <SubmitButton
        label={t('inspections.form.submit')}
        disabled={!isPositive}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

function DraftStatus({ hasDraft }: { hasDraft: boolean }) {
  const { t } = useTranslation();
  return (
    <Row>
      {hasDraft ? (
        <CircleCheck size={16} color={colors.positive} />
      ) : (
        <Smartphone size={16} color={colors.textSecondary} />
      )}
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {t(`inspections.form.${hasDraft ? 'draftSaved' : 'autosave'}`)}
        </Text>
      </Column>
    </Row>
  );
}

export function InspectionForm({
  job,
  onSubmitted,
}: {
  job: AppraiserJobDetail;
  onSubmitted(): void;
}) {
  const { t } = useTranslation();
  const { formatMileage, formatSignedPrice } = useFormat();
  const form = useInspectionForm(job, onSubmitted);
  const { vehicle, baseKrw } = job.estimate;
  const notesRules = {
    validate: (text: string) =>
      text.trim() !== '' || t('inspections.form.notesRequired'),
    maxLength: {
      value: MAXIMUM_NOTES_LENGTH,
      message: t('inspections.tooLong', { maximum: MAXIMUM_NOTES_LENGTH }),
    },
  };

  return (
    <Screen
      title={t('inspections.form.title')}
      footer={<FormFooter form={form} />}
    >
      <Card>
        <VehicleSummary vehicle={vehicle} />
        <Divider />
        <DraftStatus hasDraft={form.hasDraft} />
      </Card>
      <Section isCompact title={t('inspections.job.findings')}>
        <Column gap="lg">
          <MileageField
            control={form.control}
            name="mileage"
            label={t('inspections.measuredMileage')}
            hint={t(`inspections.form.correction.${form.correction.status}`, {
              mileage: formatMileage(vehicle.mileageKm),
              amount: formatSignedPrice(form.correction.amountKrw),
            })}
          />
          <FormTextField
            control={form.control}
            name="notes"
            rules={notesRules}
            label={t('inspections.form.notes')}
            placeholder={t('inspections.form.notesPlaceholder')}
            hint={t('inspections.form.notesHint')}
            multiline
          />
        </Column>
      </Section>
      <Section isCompact title={t('inspections.form.photos')}>
        <PhotoPickerGrid uploads={form.uploads} />
      </Section>
      <Section
        isCompact
        title={t('inspections.form.adjustments')}
        detail={t('inspections.form.adjustmentsDetail')}
      >
        <OfferLinesEditor form={form} baseKrw={baseKrw} />
      </Section>
    </Screen>
  );
}
