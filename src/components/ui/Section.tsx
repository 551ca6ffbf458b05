import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  overline?: string;
  detail?: string;
}

/** The opening block of a screen. */
export function PageHeading({ title, overline, detail }: HeadingProps) {
  return (
    <Column gap="sm">
      {!!overline && <Text variant="overline">{overline}</Text>}
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {!!detail && <Text color="textSecondary">{detail}</Text>}
    </Column>
  );
}

interface SectionProps extends HeadingProps {
  /** A smaller title, for the sections of a form or a detail screen. */
  isCompact?: boolean;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

export function Section({
  title,
  overline,
  detail,
  isCompact,
  action,
  children,
}: SectionProps) {
  return (
    <Column>
      <Row align="flex-end">
        <Column isFlexible gap="xs">
          {!!overline && <Text variant="overline">{overline}</Text>}
          <Text role="heading" variant={isCompact ? 'subtitle' : 'title'}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        {action && (
          <Button {...action} variant="plain" isCompact style={styles.action} />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.xs, marginVertical: -10 },
});
