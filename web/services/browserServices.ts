import { v4 as createUuid } from 'uuid';
import type { PlatformServices } from '../../src/services/appServices';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserDownloads } from './browserDownloads';
import { BrowserFocusScope } from './BrowserFocusScope';
import { BrowserImage } from './BrowserImage';
import { browserKeyboard } from './browserKeyboard';
import { browserLocalFiles } from './browserLocalFiles';
import { createBrowserNotifier } from './browserNotifier';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { browserPickers } from './browserPickers';
import { browserSharing } from './browserSharing';
import { browserStorage } from './browserStorage';
import { browserTab } from './browserTab';
import { browserTokenVault } from './browserTokenVault';
import { clearImageCache } from './imageCache';

export function createBrowserServices(): PlatformServices {
  return {
    tokenVault: browserTokenVault,
    storage: browserStorage,
    connectivity: browserConnectivity,
    createUuid,
    getPreferredLocales: () => navigator.languages,
    pickers: browserPickers,
    localFiles: browserLocalFiles,
    downloads: browserDownloads,
    sharing: browserSharing,
    copyToClipboard: async (text) => navigator.clipboard.writeText(text),
    images: { Image: BrowserImage, clearCache: clearImageCache },
    notifier: createBrowserNotifier(),
    DateTimeInput: BrowserDateTimeInput,
    browserTab,
    FocusScope: BrowserFocusScope,
    PdfViewer: navigator.pdfViewerEnabled ? BrowserPdfViewer : undefined,
    hardwareKeyboard: window.matchMedia('(pointer: coarse)').matches ? undefined : browserKeyboard,
  };
}
