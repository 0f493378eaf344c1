import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export interface CachedImageProps {
  /** An absolute URL, or a preview URI from `LocalFiles`. */
  uri: string;
  /** Request headers, such as `Authorization`. */
  headers?: Record<string, string>;
  /** Identifies immutable content, such as the path of a thumbnail. Omit it to cache nothing. */
  cacheKey?: string;
  /** The text for screen readers; empty for a decorative image. */
  alt: string;
  contentFit: 'cover' | 'contain';
  /** Must give the image its size. */
  style: StyleProp<ImageStyle>;
  onError?: () => void;
}

export interface Images {
  Image: ComponentType<CachedImageProps>;
  /** Deletes every cached image. Called at sign-out. */
  clearCache(): Promise<void>;
}
