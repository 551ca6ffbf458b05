import { Zoomable } from '@likashefqet/react-native-image-zoom';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureHandlerRootView,
  ScrollView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import type { Photo } from '../../services/api/generated';
import { AppModal, IconButton, Row, Text } from '../ui';
import { AuthorizedImage } from './AuthorizedImage';
import { usePhotoPager } from './usePhotoPager';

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
  const pager = usePhotoPager(photos.length, initialIndex);
  const { activeIndex } = pager;
  const getLabel = (index: number) => t('photos.photo', { number: index + 1 });
  return (
    <AppModal label={getLabel(activeIndex)} onClose={onClose}>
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
        {/* Zoomable takes a one-finger drag only while zoomed in; otherwise the drag turns the page. */}
        <ScrollView {...pager.pagerProps}>
          {photos.map(({ url }, index) => (
            <View
              key={index}
              aria-hidden={index !== activeIndex}
              style={[styles.page, { width: pager.pageWidth }]}
            >
              {pager.isNearViewport(index) && (
                <Zoomable isDoubleTapEnabled>
                  <AuthorizedImage
                    path={url}
                    label={getLabel(index)}
                    isFullSize
                  />
                </Zoomable>
              )}
            </View>
          ))}
        </ScrollView>
        <Row justify="center" gap="section" style={styles.toolbar}>
          <IconButton
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={activeIndex === 0}
            onPress={() => pager.scrollToPage(activeIndex - 1)}
          />
          <Text aria-live="polite" variant="bodyStrong" hasFigures>
            {activeIndex + 1} / {photos.length}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={activeIndex >= photos.length - 1}
            onPress={() => pager.scrollToPage(activeIndex + 1)}
          />
        </Row>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  toolbar: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  page: { height: '100%', overflow: 'hidden' },
});
