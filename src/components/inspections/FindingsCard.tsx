import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Findings } from '../../services/api/generated';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Card, Divider, Text, ValueRow } from '../ui';

export function FindingsCard({
  findings,
  statedMileageKm,
}: {
  findings: Findings;
  /** The mileage of the estimate. */
  statedMileageKm: number;
}) {
  const { t } = useTranslation();
  const { formatMileage } = useFormat();
  return (
    <Card>
      <ValueRow
        label={t('inspections.measuredMileage')}
        value={formatMileage(findings.mileageKm)}
      />
      {findings.mileageKm !== statedMileageKm && (
        <ValueRow
          label={t('inspections.statedMileage')}
          value={formatMileage(statedMileageKm)}
        />
      )}
      <Divider />
      <Text>{findings.notes}</Text>
      {findings.photos.length > 0 && <PhotoStrip photos={findings.photos} />}
    </Card>
  );
}
