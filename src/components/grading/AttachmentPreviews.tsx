import { isTextFile } from '@quadside/rules/files/textPreview';
import type { Attachment } from '@quadside/rules/files/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import { radius } from '../../styles/scales';
import { ChipRow } from '../ui/ChipRow';
import { PdfPreview } from './PdfPreview';
import { SourcePreview } from './SourcePreview';

const WINDOW_HEIGHT_RATIO = 0.6;
const MAX_CHIP_LENGTH = 24;

interface AttachmentPreviewsProps {
  attachments: Attachment[];
}

/** Cuts the middle of a long name, because its end holds the number and the extension. */
function shortenFileName(fileName: string): string {
  const characters = [...fileName];
  if (characters.length <= MAX_CHIP_LENGTH) return fileName;
  const partLength = MAX_CHIP_LENGTH / 2;
  return [...characters.slice(0, partLength), '…', ...characters.slice(-partLength)].join('');
}

/** Shows the content of one PDF or source file at a time. AttachmentList shows the pictures. */
export function AttachmentPreviews({ attachments }: AttachmentPreviewsProps): ReactElement | null {
  const { t } = useTranslation('grading', { keyPrefix: 'preview' });
  const styles = useStyles(buildStyles);
  const { PdfViewer } = useServices();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const [selectedId, setSelectedId] = useState<string>();

  function renderPreview(attachment: Attachment): ReactElement | null {
    const { id, fileName, mimeType } = attachment;
    const label = t('label', { fileName });
    if (mimeType === 'application/pdf' && PdfViewer) {
      return <PdfPreview attachmentId={id} label={label} height={height} Viewer={PdfViewer} />;
    }
    return isTextFile(attachment) ? (
      <SourcePreview attachmentId={id} label={label} maxHeight={height} />
    ) : null;
  }

  const previews = attachments
    .map((file) => ({
      value: file.id,
      label: shortenFileName(file.fileName),
      content: renderPreview(file),
    }))
    .filter(({ content }) => content !== null);
  const selected = previews.find(({ value }) => value === selectedId) ?? previews[0];
  if (!selected) return null;

  return (
    <View style={styles.frame}>
      {attachments.length > 1 && (
        <ChipRow
          label={t('choose')}
          options={previews}
          value={selected.value}
          onChange={setSelectedId}
        />
      )}
      <View key={selected.value} style={styles.content}>
        {selected.content}
      </View>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  frame: { ...buildRoundedBorder(palette, radius.sm), overflow: 'hidden' },
  content: { backgroundColor: palette.panel },
}));
