import type { Connectivity } from './connectivity';
import type { DateTimeInput } from './dateTimeInput';
import type { Downloads } from './downloads';
import type { Images } from './images';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocalFiles } from './localFiles';
import type { Pickers } from './pickers';
import type { TokenVault } from './tokenVault';
import type { CreateUuid } from './uuid';

/** The services that have one implementation for phones and another for browsers. */
export interface PlatformServices {
  tokenVault: TokenVault;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  createUuid: CreateUuid;
  pickers: Pickers;
  localFiles: LocalFiles;
  downloads: Downloads;
  images: Images;
  DateTimeInput: DateTimeInput;
}
