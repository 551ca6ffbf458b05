import { useIsFocused } from '@react-navigation/native';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import type { Photo } from '../../services/api/generated';
import { IconButton, Row, Text } from '../ui';
import { AuthorizedImage } from './AuthorizedImage';

interface PhotoViewerProps {
  photos: Array<Pick<Photo, 'url'>>;
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const isScreenFocused = useIsFocused();
  const photo = photos[index];
  const label = t('photos.photo', { number: index + 1 });
  return (
    <Modal
      visible={isScreenFocused}
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row justify="flex-end" style={styles.toolbar}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <View style={styles.viewport}>
          {photo && (
            <Zoomable key={index} isDoubleTapEnabled>
              <AuthorizedImage path={photo.url} label={label} isFullSize />
            </Zoomable>
          )}
        </View>
        <Row justify="center" gap="section" style={styles.toolbar}>
          <IconButton
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text aria-live="polite" variant="bodyStrong" hasFigures>
            {index + 1} / {photos.length}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={index >= photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  toolbar: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  viewport: { flex: 1, overflow: 'hidden' },
});
