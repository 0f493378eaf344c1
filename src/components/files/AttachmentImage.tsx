import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerUrl } from '../../hooks/useServerUrl';
import { createAuthorizationHeaders } from '../../services/httpClient';
import type { CachedImageProps } from '../../services/images';
import { selectToken } from '../../store/sessionSlice';

interface AttachmentImageProps extends Pick<CachedImageProps, 'alt' | 'contentFit' | 'style'> {
  attachmentId: string;
  variant: 'thumbnail' | 'original';
  /** Replaces an image that failed to load, until the connection returns. */
  fallback?: ReactNode;
}

/** An uploaded picture, fetched with the session's token and cached by its attachment id. */
export function AttachmentImage({
  attachmentId,
  variant,
  fallback,
  ...imageProps
}: AttachmentImageProps): ReactElement {
  const { images } = useServices();
  const serverUrl = useServerUrl();
  const token = useAppSelector(selectToken);
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isOffline) setHasFailed(false);
  }, [isOffline]);

  if (hasFailed) return <>{fallback}</>;
  const originalUrl = `${serverUrl}/attachments/${attachmentId}`;
  return (
    <images.Image
      {...imageProps}
      uri={variant === 'thumbnail' ? `${originalUrl}/thumbnail` : originalUrl}
      headers={createAuthorizationHeaders(token)}
      cacheKey={`${attachmentId}:${variant}`}
      onError={() => setHasFailed(true)}
    />
  );
}
