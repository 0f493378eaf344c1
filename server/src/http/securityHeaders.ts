import type { RequestHandler } from 'express';
import helmet, {
  contentSecurityPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

// react-native-web adds an empty <style> element, and fills it through the CSSOM.
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const DENY_ALL = { defaultSrc: NONE, baseUri: NONE, formAction: NONE, frameAncestors: NONE };

/** The headers of every response. Those that only affect documents are left off JSON. */
export function createCommonHeaders(publicUrl: string): RequestHandler[] {
  return publicUrl.startsWith('https:')
    ? [xContentTypeOptions(), strictTransportSecurity({ includeSubDomains: false })]
    : [xContentTypeOptions()];
}

export const setWebAppHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      ...DENY_ALL,
      scriptSrc: SELF,
      styleSrc: [SELF, EMPTY_STYLE_HASH],
      fontSrc: SELF,
      imgSrc: [SELF, 'blob:'],
      connectSrc: SELF,
      // A PDF is previewed by framing its signed link.
      frameSrc: SELF,
    },
  },
  strictTransportSecurity: false,
  xFrameOptions: { action: 'deny' },
});

/** Allows only what browsers' own viewers need. `sandbox` is omitted because it disables them. */
export const setDownloadPolicy: RequestHandler = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    ...DENY_ALL,
    frameAncestors: SELF,
    imgSrc: SELF,
    mediaSrc: SELF,
    objectSrc: SELF,
    styleSrc: "'unsafe-inline'",
  },
});
