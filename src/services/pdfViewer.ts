import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** A signed link, which needs no request headers. */
  url: string;
  /** The text for screen readers. */
  label: string;
}

/** Fills its parent. */
export type PdfViewer = ComponentType<PdfViewerProps>;
