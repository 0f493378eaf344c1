import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerUrl } from '../../hooks/useServerUrl';
import { createAuthorizationHeaders } from '../../services/httpClient';
import type { CachedImageProps } from '../../services/images';
import { selectToken } from '../../store/sessionSlice';

export interface ServerImageProps extends Pick<CachedImageProps, 'alt' | 'contentFit' | 'style'> {
  /** From the server's root. It is also the cache key, so its content must be immutable. */
  path: string;
  /** Replaces an image that failed to load, until the connection returns. */
  fallback?: ReactNode;
}

/** A picture that is fetched with the session's token. */
export function ServerImage({ path, fallback, ...imageProps }: ServerImageProps): ReactElement {
  const { images } = useServices();
  const serverUrl = useServerUrl();
  const token = useAppSelector(selectToken);
  const isOffline = useIsOffline();
  const [failedPath, setFailedPath] = useState<string | null>(null);

  useEffect(() => {
    if (!isOffline) setFailedPath(null);
  }, [isOffline]);

  if (failedPath === path) return <>{fallback}</>;
  return (
    <images.Image
      {...imageProps}
      uri={`${serverUrl}${path}`}
      headers={createAuthorizationHeaders(token)}
      cacheKey={path}
      onError={() => setFailedPath(path)}
    />
  );
}
