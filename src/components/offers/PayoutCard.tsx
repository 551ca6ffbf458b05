import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { BANK_NAMES } from '../../../server/src/input-rules/payoutAccount';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { SaleRequest } from '../../services/api/generated';
import {
  Card,
  Column,
  Divider,
  GradientFill,
  HeroFigure,
  IconButton,
  IconTile,
  Row,
  Text,
} from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { BankMark } from './BankMark';

const PAID_STOPS = [
  { offset: 0, color: colors.positive, opacity: 0.16 },
  { offset: 0.7, color: colors.positive, opacity: 0 },
];

function AccountRow({ request }: { request: SaleRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize } = useFormat();
  if (request.payoutAccount === null) {
    return (
      <Row gap="md">
        <IconTile icon={Landmark} tone="warning" />
        <Column accessible isFlexible gap="none">
          <Text variant="bodyStrong">{t('offers.payout.noAccount')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('offers.payout.noAccountDetail')}
          </Text>
        </Column>
      </Row>
    );
  }
  const { bankCode, maskedNumber, holder } = request.payoutAccount;
  const bank = localize(BANK_NAMES[bankCode]);
  const digits = maskedNumber.replace(/\D/g, '');
  return (
    <Row gap="md">
      <BankMark code={bankCode} />
      <Column
        accessible
        role="group"
        aria-label={t('offers.payout.accountLabel', { bank, digits, holder })}
        isFlexible
        gap="none"
      >
        <Text variant="bodyStrong">{bank}</Text>
        <Text variant="caption" color="textSecondary">
          {`•••• ${digits} · ${holder}`}
        </Text>
      </Column>
      {request.state === 'accepted' && (
        <IconButton
          icon={Pencil}
          label={t('offers.payout.change')}
          background="surfaceRaised"
          onPress={() =>
            navigation.navigate('PayoutAccount', { saleRequestId: request.id })
          }
        />
      )}
    </Row>
  );
}

/** The amount and account of an accepted or paid sale. */
export function PayoutCard({
  request,
  amountKrw,
}: {
  request: SaleRequest;
  amountKrw: number;
}) {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  const { formatName } = useVehicleText();
  const { vehicle } = request.estimate;
  const isPaid = request.state === 'paid';
  return (
    <Card isLarge isFlush>
      <ModelArtwork car={vehicle} hasBackdrop />
      <View>
        {isPaid && <GradientFill stops={PAID_STOPS} />}
        <Column gap="lg" style={styles.body}>
          {isPaid && (
            <Animated.View
              aria-hidden
              entering={ZoomIn.duration(320)}
              style={styles.seal}
            >
              <Check size={26} strokeWidth={3.5} color={colors.onAccent} />
            </Animated.View>
          )}
          <Column accessible gap="xs" align="center">
            <Text variant="label" color={isPaid ? 'positive' : 'accent'}>
              {isPaid
                ? t('offers.payout.amountPaid', {
                    time: formatDate(request.updatedAt, 'dayTime'),
                  })
                : t('offers.payout.amountDue')}
            </Text>
            <HeroFigure isCentered>{formatPrice(amountKrw)}</HeroFigure>
            <Text variant="caption" color="textSecondary" isCentered>
              {formatName(vehicle)}
            </Text>
          </Column>
          <Divider />
          <AccountRow request={request} />
        </Column>
      </View>
    </Card>
  );
}

const SEAL_SIZE = 56;

const styles = StyleSheet.create({
  body: { padding: spacing.lg },
  seal: {
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    marginTop: -spacing.lg - SEAL_SIZE / 2,
    marginBottom: -spacing.sm,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.positive,
  },
});
