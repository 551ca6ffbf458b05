import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { AppraiserJob } from '../../services/api/generated';
import { Column, ListGroup, Row, Text, Touchable } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { JobStatusBadge } from './JobStatusBadge';

function JobRow({ job, isNext }: { job: AppraiserJob; isNext: boolean }) {
  const navigation = useNavigation();
  const { formatDate, formatPrice, localize } = useFormat();
  const { formatName } = useVehicleText();
  const { vehicle } = job.estimate;
  return (
    <Touchable
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={styles.row}
    >
      <Row>
        <Column isFlexible gap="none">
          <Row canWrap>
            <Text
              variant="subtitle"
              color={isNext ? 'accent' : 'text'}
              hasFigures
            >
              {formatDate(job.slotStart, 'time')}
            </Text>
            <JobStatusBadge job={job} isNext={isNext} isScheduledHidden />
          </Row>
          <Text variant="bodyStrong">{formatName(vehicle)}</Text>
        </Column>
        <View style={styles.artwork}>
          <ModelArtwork car={vehicle} />
        </View>
        <ChevronRight size={18} color={colors.textTertiary} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {localize(job.location?.address ?? job.districtName)}
        {job.finalOfferKrw !== null && ` · ${formatPrice(job.finalOfferKrw)}`}
      </Text>
    </Touchable>
  );
}

export function JobList({
  jobs,
  title,
  nextJobId,
}: {
  jobs: AppraiserJob[];
  title?: string;
  nextJobId?: string;
}) {
  return (
    <ListGroup title={title}>
      {jobs.map(job => (
        <JobRow key={job.id} job={job} isNext={job.id === nextJobId} />
      ))}
    </ListGroup>
  );
}

/** One list for each day of `jobs`, which are in slot order. */
export function JobListsByDay({ jobs }: { jobs: AppraiserJob[] }) {
  const { formatDate } = useFormat();
  const formatDay = (job: AppraiserJob) => formatDate(job.slotStart, 'day');
  return [...new Set(jobs.map(formatDay))].map(day => (
    <JobList
      key={day}
      title={day}
      jobs={jobs.filter(job => formatDay(job) === day)}
    />
  ));
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  artwork: { width: '31%' },
});
