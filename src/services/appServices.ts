import type { ComponentType } from 'react';
import type { BrowserTab } from './browserTab';
import type { Connectivity } from './connectivity';
import type { DateTimeInput } from './dateTimeInput';
import type { Downloads } from './downloads';
import type { FocusScope } from './focusScope';
import type { HardwareKeyboard } from './hardwareKeyboard';
import type { HttpClient } from './httpClient';
import type { Images } from './images';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocalFiles } from './localFiles';
import type { Notifier } from './notifier';
import type { PdfViewer } from './pdfViewer';
import type { Pickers } from './pickers';
import type { Sharing } from './sharing';
import type { SocketClient } from './socketClient';
import type { TokenVault } from './tokenVault';
import type { CreateUuid } from './uuid';

/** The services that have one implementation for phones and another for browsers. */
export interface PlatformServices {
  tokenVault: TokenVault;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  createUuid: CreateUuid;
  /** Returns BCP 47 tags such as `es-MX`, most preferred first. */
  getPreferredLocales: () => readonly string[];
  pickers: Pickers;
  localFiles: LocalFiles;
  downloads: Downloads;
  sharing: Sharing;
  copyToClipboard: (text: string) => Promise<unknown>;
  images: Images;
  notifier: Notifier;
  DateTimeInput: DateTimeInput;
  /** Absent on a phone. */
  browserTab?: BrowserTab;
  /** Absent where a PDF cannot be shown inside a screen, as on a phone. */
  PdfViewer?: PdfViewer;
  /** Absent on a phone, whose native navigator moves the focus. */
  FocusScope?: FocusScope;
  /** Absent on a touch screen, where Enter stays a line break. */
  hardwareKeyboard?: HardwareKeyboard;
}

export interface SignInFooterProps {
  onSignIn: (credentials: { email: string; password: string }) => void;
}

/** Everything that an entry point hands to <App>. */
export interface AppServices extends PlatformServices {
  httpClient: HttpClient;
  socketClient: SocketClient;
  /** The server's URL without a trailing slash, or null if the user has to enter one. */
  defaultServerUrl: string | null;
  canChangeServer: boolean;
  /** Whether the user may enter an `http:` server address. */
  allowsPlainHttp?: boolean;
  appVersion: string;
  /** Extra content for the foot of the sign-in screen. */
  SignInFooter?: ComponentType<SignInFooterProps>;
}
