import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useIsSignedIn } from '../../hooks/useStore';
import type { User } from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';
import { CarArtwork } from '../artwork';
import { VerificationBadge } from '../corporate/VerificationBadge';
import {
  AccentGlow,
  Badge,
  Button,
  Card,
  Column,
  FailureNotice,
  GradientFill,
  LoadingState,
  Row,
  Skeleton,
  Text,
} from '../ui';

const AVATAR_SIZE = 60;
const LONG_NAME_LENGTH = 12;
const AVATAR_STOPS = [
  { offset: 0, color: colors.accent },
  { offset: 1, color: colors.accentDeep },
];

function GuestCard() {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <Card isLarge style={styles.card}>
      <AccentGlow direction="diagonal" />
      <CarArtwork bodyType="fastback" paint="silver" />
      <Column gap="sm">
        <Text variant="title">{t('accounts.myPage.guestTitle')}</Text>
        <Text color="textSecondary">{t('accounts.myPage.guestDetail')}</Text>
      </Column>
      <Button
        label={t('accounts.myPage.signIn')}
        onPress={() => requireSignIn()}
      />
    </Card>
  );
}

function MemberCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      isLarge
      aria-label={`${user.name}, ${t('accounts.profile.title')}`}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.card}
    >
      <AccentGlow direction="diagonal" />
      <Row gap="lg">
        <View aria-hidden style={styles.avatar}>
          <GradientFill stops={AVATAR_STOPS} direction="diagonal" />
          <Text variant="title" maxFontSizeMultiplier={1}>
            {[...user.name][0]?.toUpperCase()}
          </Text>
        </View>
        <Column isFlexible gap="xs" align="flex-start">
          <Text
            variant={user.name.length > LONG_NAME_LENGTH ? 'subtitle' : 'title'}
            numberOfLines={3}
            style={styles.line}
          >
            {user.name}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.line}
          >
            {user.email ?? formatPhone(user.phone)}
          </Text>
          <Row canWrap gap="xs" style={styles.line}>
            <Badge
              tone={user.role === 'member' ? 'neutral' : 'positive'}
              label={t(`accounts.roles.${user.role}`)}
            />
            <VerificationBadge user={user} />
          </Row>
        </Column>
        <Row>
          <ChevronRight size={18} color={colors.textSecondary} />
        </Row>
      </Row>
    </Card>
  );
}

/** The member's profile, or the invitation to sign in. */
export function ProfileHeader() {
  const isSignedIn = useIsSignedIn();
  const {
    currentData: user,
    error,
    isFetching,
    refetch,
  } = useCurrentUserQuery();
  if (!isSignedIn) {
    return <GuestCard />;
  }
  if (user) {
    return <MemberCard user={user} />;
  }
  return error && !isFetching ? (
    <FailureNotice error={error} onRetry={refetch} />
  ) : (
    <LoadingState>
      <Card isLarge style={styles.card}>
        <Row gap="lg">
          <Skeleton height={AVATAR_SIZE} width={AVATAR_SIZE} radius="full" />
          <Column isFlexible gap="sm">
            <Skeleton height={24} width="40%" />
            <Skeleton height={15} width="75%" />
            <Skeleton height={23} width={64} radius="full" />
          </Column>
        </Row>
      </Card>
    </LoadingState>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.page, gap: spacing.page },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  line: { alignSelf: 'stretch' },
});
