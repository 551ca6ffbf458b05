import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  colors,
  radii,
  spacing,
  tones,
  type Tone,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import {
  getRefusalCode,
  getRequestFailure,
} from '../../services/api/requestFailure';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS = {
  neutral: Info,
  accent: Info,
  positive: CircleCheck,
  negative: CircleAlert,
  warning: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Notice({
  message,
  title,
  tone = 'accent',
  action,
}: NoticeProps) {
  const NoticeIcon = ICONS[tone];
  const { background, color } = tones[tone];
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <Row
      role={tone === 'negative' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap="md"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <NoticeIcon size={18} color={colors[color]} />
      <Column isFlexible gap="xs" align="flex-start">
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="caption" color={title ? 'textSecondary' : 'text'}>
          {message}
        </Text>
        {action && (
          <Button {...action} variant="plain" isCompact style={styles.action} />
        )}
      </Column>
    </Row>
  );
}

/** The inline error of a failed request, with a retry when repeating it can help. Renders nothing without `error`. */
export function FailureNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  // A 401 opens Sign in, after which its message would be out of date.
  if (!error || getRefusalCode(error) === 'unauthenticated') {
    return null;
  }
  const canRetry = onRetry && getRequestFailure(error).kind !== 'refused';
  return (
    <Notice
      tone="negative"
      message={getFailureMessage(error)}
      action={
        canRetry
          ? { label: t('common.retry'), onPress: () => onRetry() }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radii.control },
  action: {
    paddingHorizontal: 0,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
