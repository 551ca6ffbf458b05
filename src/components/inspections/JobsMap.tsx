import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceAdapters } from '../../hooks/useServices';
import type { AppraiserJob } from '../../services/api/generated';
import { Card } from '../ui';

interface JobsMapProps {
  jobs: AppraiserJob[];
  selectedJobId?: string;
  onOpenJob?(jobId: string): void;
}

/** Marks each open job with its time. Renders nothing without one, or when the map cannot load. */
export function JobsMap({ jobs, selectedJobId, onOpenJob }: JobsMapProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { MapView } = useDeviceAdapters();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const markers = jobs.flatMap(({ id, location, slotStart }) =>
    location
      ? {
          id,
          lat: location.lat,
          lng: location.lng,
          label: formatDate(slotStart, 'time'),
          isSelected: id === selectedJobId,
        }
      : [],
  );
  return isUnavailable || markers.length === 0 ? null : (
    <Card isFlush isLarge>
      <MapView
        markers={markers}
        accessibilityLabel={t('inspections.jobs.map')}
        onMarkerPress={onOpenJob}
        onUnavailable={() => setIsUnavailable(true)}
        style={markers.length > 1 ? styles.tallMap : styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
  tallMap: { height: 220 },
});
