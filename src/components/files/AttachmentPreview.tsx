import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { LocalFile } from '../../services/localFiles';
import { spacing } from '../../styles/scales';
import type { DraftAttachment } from '../../utils/draftAttachments';
import { Icon } from '../ui/Icon';
import { AttachmentImage } from './AttachmentImage';
import { getFileIcon } from './getFileIcon';

const PREVIEW_MIME_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp)$/;

interface LocalImageProps {
  file: LocalFile;
  fallback: ReactElement;
}

function LocalImage({ file, fallback }: LocalImageProps): ReactElement {
  const { images, localFiles } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    localFiles.getPreviewUri(file).then(setUri, () => setUri(null));
  }, [file, localFiles]);

  if (uri === null) return fallback;
  return <images.Image {...IMAGE_PROPS} uri={uri} onError={() => setUri(null)} />;
}

interface AttachmentPreviewProps {
  attachment: DraftAttachment;
}

function PreviewContent({ attachment: { source, file } }: AttachmentPreviewProps): ReactElement {
  const icon = <Icon name={getFileIcon(file)} tone="accent" />;
  if (source === 'local' && PREVIEW_MIME_TYPE_PATTERN.test(file.mimeType)) {
    return <LocalImage file={file} fallback={icon} />;
  }
  if (source === 'server' && file.image) {
    return (
      <AttachmentImage
        {...IMAGE_PROPS}
        attachmentId={file.id}
        variant="thumbnail"
        fallback={icon}
      />
    );
  }
  return icon;
}

/** A small thumbnail of a picture, or the icon of any other file. */
export function AttachmentPreview({ attachment }: AttachmentPreviewProps): ReactElement {
  return (
    <View style={[styles.square, styles.centered]}>
      <PreviewContent attachment={attachment} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: spacing.xxxl, height: spacing.xxxl, borderRadius: spacing.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
});

const IMAGE_PROPS = { alt: '', contentFit: 'cover', style: styles.square } as const;
