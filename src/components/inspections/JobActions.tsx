import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInspectionDraft } from '../../hooks/useAppraiserJobs';
import { useFormat } from '../../hooks/useFormat';
import type { AppraiserJobDetail } from '../../services/api/generated';
import { Button, Notice, Row, SubmitButton } from '../ui';
import { SendOfferSheet } from './SendOfferSheet';

/** The pinned buttons of a job's next step. */
export function JobActions({ job }: { job: AppraiserJobDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const hasDraft = useInspectionDraft(job.id) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  const openForm = () =>
    navigation.navigate('InspectionForm', { jobId: job.id });

  if (job.status === 'offered') {
    return (
      <Button
        label={t('inspections.job.backToJobs')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true })
        }
      />
    );
  }
  if (!job.canInspect) {
    return (
      <Notice
        message={t('inspections.job.opensOn', {
          day: formatDate(job.slotStart, 'day'),
        })}
      />
    );
  }
  if (job.inspection === null || hasDraft) {
    return (
      <Button
        label={t(`inspections.job.${hasDraft ? 'continue' : 'start'}`)}
        onPress={openForm}
      />
    );
  }
  return (
    <Row align="stretch">
      <Button
        label={t('inspections.job.edit')}
        variant="secondary"
        onPress={openForm}
      />
      <SubmitButton
        label={t('inspections.offer.send')}
        onPress={() => setIsConfirming(true)}
        style={styles.primary}
      />
      {isConfirming && (
        <SendOfferSheet
          jobId={job.id}
          offer={job.inspection.offer}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ primary: { flex: 1 } });
