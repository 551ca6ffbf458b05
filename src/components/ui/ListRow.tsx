import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../../constants/theme';
import { Card } from './Card';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Icon;
  tone?: Tone;
  /** Shares the title's line, so that `detail` keeps the full width. */
  badge?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  tone = 'neutral',
  badge,
  trailing,
  onPress,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <Column isFlexible gap="none">
        <Row canWrap style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={tone === 'negative' ? 'negative' : 'text'}
            style={styles.label}
          >
            {title}
          </Text>
          {badge}
        </Row>
        {!!detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
      {onPress && <ChevronRight size={18} color={colors.textTertiary} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of ListRows. The negative margin hides the first row's separator. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      {!!title && (
        <Text role="heading" variant="overline" color="textTertiary">
          {title}
        </Text>
      )}
      <Card isFlush>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Column>
  );
}

/** A label and its value on one line, as in a receipt. */
export function ValueRow({
  label,
  value,
  isEmphasized,
}: {
  label: string;
  value: string;
  isEmphasized?: boolean;
}) {
  return (
    <Row
      accessible
      justify="space-between"
      align="baseline"
      canWrap
      style={styles.valueRow}
    >
      <Text
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'subtitle' : 'bodyStrong'}
        hasFigures
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  titleLine: { rowGap: 0 },
  valueRow: { rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
