import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { Button } from './Button';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  detail: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  title,
  detail,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="sm" style={styles.copy}>
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {detail}
        </Text>
      </Column>
      {action && (
        <Button {...action} variant="secondary" style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  copy: { maxWidth: 300 },
  action: { minWidth: 160 },
});
