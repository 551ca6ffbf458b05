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
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text
        role={title ? 'heading' : undefined}
        variant="subtitle"
        isCentered
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{headerAction}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
