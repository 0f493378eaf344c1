import type { Attachment } from '@quadside/rules/files/types';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { spacing } from '../../styles/scales';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { ImageViewerHeader } from './ImageViewerHeader';
import { ImageViewerPage } from './ImageViewerPage';

interface ImageViewerProps {
  images: Attachment[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen pictures, paged by swiping or with the arrows. */
export function ImageViewer({ images, initialIndex, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation('files');
  const pager = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState<{ width: number; height: number } | null>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.min(Math.max(scrolledIndex, 0), images.length - 1);
  const currentImage = images[index];

  function showImage(nextIndex: number): void {
    setScrolledIndex(nextIndex);
    if (pageSize) pager.current?.scrollTo({ x: nextIndex * pageSize.width, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement } = nativeEvent;
    // Rotating the device also moves the offset, before the pages have their new width.
    if (!pageSize || Math.abs(layoutMeasurement.width - pageSize.width) > 1) return;
    setScrolledIndex(Math.round(contentOffset.x / pageSize.width));
  }

  return (
    <Page
      fullWidth
      header={currentImage && <ImageViewerHeader image={currentImage} onClose={onClose} />}
    >
      <View
        style={styles.pager}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
      >
        <ScrollView
          key={pageSize?.width}
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={() => showImage(index)}
          style={styles.pager}
        >
          {images.map((image) => (
            <View key={image.id} style={pageSize}>
              <ImageViewerPage image={image} isCurrent={image === currentImage} />
            </View>
          ))}
        </ScrollView>
      </View>
      {images.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label={t('viewer.previous')}
            disabled={index === 0}
            onPress={() => showImage(index - 1)}
          />
          <Text aria-live="polite" variant="caption" tone="muted">
            {t('viewer.position', { position: index + 1, total: images.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('viewer.next')}
            disabled={index === images.length - 1}
            onPress={() => showImage(index + 1)}
          />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.sm,
  },
});
