import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  headerAction?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  headerAction,
  onBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <Text
        role={title ? 'heading' : undefined}
        variant="subtitle"
        isCentered
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.action]}>{headerAction}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flexShrink: 1 },
  // Equally wide sides keep the title centered beside an action wider than the back button.
  side: { flex: 1, minWidth: sizes.touchTarget },
  action: { alignItems: 'flex-end' },
});
