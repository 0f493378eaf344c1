import type { ReactElement } from 'react';
import { ServerImage, type ServerImageProps } from '../common/ServerImage';

interface AttachmentImageProps extends Omit<ServerImageProps, 'path'> {
  attachmentId: string;
  variant: 'thumbnail' | 'original';
}

export function AttachmentImage({
  attachmentId,
  variant,
  ...imageProps
}: AttachmentImageProps): ReactElement {
  const originalPath = `/attachments/${attachmentId}`;
  const path = variant === 'thumbnail' ? `${originalPath}/thumbnail` : originalPath;
  return <ServerImage {...imageProps} path={path} />;
}
