import type { ReactElement } from 'react';
import type { PdfViewerProps } from '../../src/services/pdfViewer';

// PDF open parameters: no thumbnail pane, and pages as wide as the frame.
const VIEW_PARAMETERS = '#navpanes=0&view=FitH';

export function BrowserPdfViewer({ url, label }: PdfViewerProps): ReactElement {
  return <iframe src={url + VIEW_PARAMETERS} title={label} style={{ flex: 1, border: 0 }} />;
}
