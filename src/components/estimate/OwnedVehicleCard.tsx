import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useEstimateRequest } from '../../hooks/useEstimateRequest';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { useVehicleText } from '../../hooks/useVehicleText';
import {
  useRemoveMyVehicleMutation,
  type Estimate,
} from '../../services/api/generated';
import {
  Card,
  Column,
  ConfirmSheet,
  Divider,
  FailureNotice,
  IconButton,
  Row,
  SubmitButton,
  Text,
  Touchable,
} from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';

/** A car with its latest estimate. */
export function OwnedVehicleCard({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPriceRange, formatDate } = useFormat();
  const { formatName } = useVehicleText();
  const showToast = useToast();
  const { repriceVehicle, isLoading, error } = useEstimateRequest();
  const [removeVehicle, removal] = useRemoveMyVehicleMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { vehicle } = estimate;

  async function confirmRemoval() {
    if (!(await removeVehicle({ id: vehicle.id })).error) {
      setIsConfirming(false);
      showToast(t('estimate.myCars.removed'));
    }
  }

  return (
    <Card isLarge>
      <Touchable
        onPress={() =>
          navigation.navigate('Estimate', { estimateId: estimate.id })
        }
        style={styles.summary}
      >
        <VehicleSummary vehicle={vehicle} />
        <Divider />
        <Row>
          <Column isFlexible gap="xs">
            <Text variant="caption" color="textSecondary">
              {t('estimate.result.createdAt', {
                date: formatDate(estimate.createdAt, 'date'),
              })}
            </Text>
            <Text variant="title" hasFigures>
              {formatPriceRange(estimate)}
            </Text>
          </Column>
          <ChevronRight size={18} color={colors.textTertiary} />
        </Row>
      </Touchable>
      <FailureNotice error={error} />
      <Row>
        <SubmitButton
          label={t('estimate.myCars.reprice')}
          icon={RefreshCw}
          variant="secondary"
          isCompact
          isBusy={isLoading}
          onPress={() => repriceVehicle(vehicle)}
          style={styles.reprice}
        />
        <IconButton
          icon={Trash}
          label={t('estimate.myCars.remove')}
          color="textSecondary"
          background="surfaceRaised"
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('estimate.myCars.removeTitle')}
        detail={t('estimate.myCars.removeDetail', {
          name: formatName(vehicle),
        })}
        confirmLabel={t('estimate.myCars.remove')}
        isDestructive
        isBusy={removal.isLoading}
        error={removal.error}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  reprice: { flex: 1 },
});
