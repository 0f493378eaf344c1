import type { Attachment } from '@quadside/rules/files/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { FileStrip } from './FileStrip';
import { ImageGrid } from './ImageGrid';

interface AttachmentListProps {
  attachments: Attachment[];
}

/** The files of a post or an answer: a grid of its pictures, then a strip for each other file. */
export function AttachmentList({ attachments }: AttachmentListProps): ReactElement | null {
  if (attachments.length === 0) return null;
  const images = attachments.filter(({ image }) => image !== null);
  const otherFiles = attachments.filter(({ image }) => image === null);
  return (
    <View style={styles.list}>
      {images.length > 0 && <ImageGrid images={images} />}
      {otherFiles.map((attachment) => (
        <FileStrip key={attachment.id} attachment={attachment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
