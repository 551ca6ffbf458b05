import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { ListingDetail } from '../../services/api/generated';
import { Button, Card, Column, Section, Text } from '../ui';
import { DiagnosisItemRow } from './DiagnosisItemRow';
import { DiagnosisScore } from './DiagnosisScore';

const MAXIMUM_FINDING_COUNT = 3;

export function DiagnosisSection({
  listing: { id, diagnosis },
}: {
  listing: ListingDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { itemTotal, inspectedOn, findings } = diagnosis;
  const hiddenCount = findings.length - MAXIMUM_FINDING_COUNT;
  return (
    <Section
      overline={t('carDetail.diagnosis.overline')}
      title={t('carDetail.diagnosis.title', { itemTotal })}
      detail={t('carDetail.diagnosis.inspectedOn', {
        date: formatDate(inspectedOn, 'date'),
      })}
    >
      <Card isLarge>
        <DiagnosisScore diagnosis={diagnosis} />
        <Column gap="none">
          {findings.slice(0, MAXIMUM_FINDING_COUNT).map(item => (
            <DiagnosisItemRow key={item.code} item={item} />
          ))}
          {hiddenCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('carDetail.diagnosis.moreFindings', { hiddenCount })}
            </Text>
          )}
        </Column>
        <Button
          variant="secondary"
          label={t('carDetail.diagnosis.open')}
          onPress={() => navigation.navigate('Diagnosis', { listingId: id })}
        />
      </Card>
    </Section>
  );
}
