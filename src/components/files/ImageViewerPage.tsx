import type { Attachment } from '@quadside/rules/files/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../ui/Text';
import { AttachmentImage } from './AttachmentImage';

const MAX_ZOOM_SCALE = 5;

interface ImageViewerPageProps {
  image: Attachment;
  /** Only the current page loads its original, which then covers the cached thumbnail. */
  isCurrent: boolean;
}

export function ImageViewerPage({ image, isCurrent }: ImageViewerPageProps): ReactElement {
  const { t } = useTranslation('files');
  const layerProps = {
    attachmentId: image.id,
    contentFit: 'contain',
    style: styles.layer,
  } as const;
  // Only iOS zooms a ScrollView. Elsewhere the header's "Open" shows a zoomable original.
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.content}>
      <AttachmentImage
        {...layerProps}
        variant="thumbnail"
        alt=""
        fallback={<Text tone="muted">{t('imageFailed')}</Text>}
      />
      {isCurrent && <AttachmentImage {...layerProps} variant="original" alt={image.fileName} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0 },
});
