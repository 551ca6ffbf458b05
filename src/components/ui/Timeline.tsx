import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  detail?: string;
  status: 'complete' | 'current' | 'upcoming' | 'terminated';
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation();
  return (
    <View role="list">
      {steps.map(({ title, detail, status }, index) => {
        const isLast = index === steps.length - 1;
        const label = [title, t(`common.timeline.${status}`), detail]
          .filter(Boolean)
          .join(', ');
        return (
          <Row
            key={index}
            accessible
            role="listitem"
            aria-label={label}
            gap="md"
            align="stretch"
          >
            <Column gap="none" align="center">
              <View style={[styles.marker, styles[status]]}>
                {status === 'complete' && (
                  <Check size={13} strokeWidth={3.5} color={colors.onAccent} />
                )}
                {status === 'terminated' && (
                  <X size={13} strokeWidth={3.5} color={colors.onAccent} />
                )}
                {status === 'current' && <View style={styles.currentDot} />}
              </View>
              {!isLast && (
                <View
                  style={[
                    styles.connector,
                    status === 'complete' && styles.complete,
                  ]}
                />
              )}
            </Column>
            <Column isFlexible gap="none" style={!isLast && styles.copy}>
              <Text
                variant="bodyStrong"
                color={status === 'upcoming' ? 'textSecondary' : 'text'}
              >
                {title}
              </Text>
              {!!detail && (
                <Text
                  variant="caption"
                  color={
                    status === 'upcoming' ? 'textTertiary' : 'textSecondary'
                  }
                >
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  complete: { backgroundColor: colors.accent },
  current: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  upcoming: { borderWidth: 2, borderColor: colors.borderStrong },
  terminated: { backgroundColor: colors.negative },
  currentDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  copy: { paddingBottom: spacing.lg },
});
