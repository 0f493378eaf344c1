import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CachedImageProps } from '../../src/services/images';
import { loadImage } from './imageCache';

export function BrowserImage(props: CachedImageProps): ReactElement {
  const { uri, headers, cacheKey, style } = props;
  return (
    <View style={[styles.frame, style]}>
      {headers || cacheKey ? (
        <FetchedImage key={cacheKey ?? uri} {...props} />
      ) : (
        <ImageElement {...props} />
      )}
    </View>
  );
}

/** An `<img>` cannot send headers, so the bytes are fetched and shown through an object URL. */
function FetchedImage(props: CachedImageProps): ReactElement | null {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const loadBlob = useEffectEvent(() => loadImage(props));
  const reportError = useEffectEvent(() => props.onError?.());

  useEffect(() => {
    let isMounted = true;
    let createdUrl: string | undefined;
    loadBlob().then(
      (blob) => {
        if (!isMounted) return;
        createdUrl = URL.createObjectURL(blob);
        setObjectUrl(createdUrl);
      },
      () => {
        if (isMounted) reportError();
      },
    );
    return () => {
      isMounted = false;
      if (createdUrl) URL.revokeObjectURL(createdUrl);
    };
  }, []);

  return objectUrl ? <ImageElement {...props} uri={objectUrl} /> : null;
}

function ImageElement({ uri, alt, contentFit, onError }: CachedImageProps): ReactElement {
  return (
    <img
      src={uri}
      alt={alt}
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: contentFit }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
