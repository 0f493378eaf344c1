import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { CachedImageProps, Images } from '../images';

function CachedImage({ uri, headers, cacheKey, ...imageProps }: CachedImageProps): ReactElement {
  return (
    <Image
      {...imageProps}
      accessible={imageProps.alt !== ''}
      source={{ uri, headers, cacheKey }}
      cachePolicy={cacheKey ? 'memory-disk' : 'none'}
      recyclingKey={cacheKey ?? uri}
    />
  );
}

export const deviceImages: Images = {
  Image: CachedImage,
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
