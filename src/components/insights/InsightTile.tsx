import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, type Tone } from '../../constants/theme';
import { Card, Column, IconTile, Row, Text, type Icon } from '../ui';

interface InsightTileProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  detail: string;
  /** Without it, the tile is marked "Coming soon" and is not tappable. */
  onPress?(): void;
}

export function InsightTile({
  icon,
  tone,
  title,
  detail,
  onPress,
}: InsightTileProps) {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      onPress={onPress}
      style={[styles.tile, !onPress && styles.unavailable]}
    >
      <Row justify="space-between">
        <IconTile icon={icon} tone={onPress ? tone : 'neutral'} />
        {onPress ? (
          <ChevronRight size={18} color={colors.textTertiary} />
        ) : (
          <Text variant="micro" color="textSecondary" style={styles.status}>
            {t('insights.comingSoon')}
          </Text>
        )}
      </Row>
      <Column gap="xs">
        <Text variant="subtitle" color={onPress ? 'text' : 'textSecondary'}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

/** Lays tiles out two to a row. */
export function InsightTileGrid({ children }: { children: ReactNode }) {
  return (
    <Row canWrap gap="md" align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  status: { flexShrink: 1, textAlign: 'right' },
  unavailable: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.transparent,
  },
});
