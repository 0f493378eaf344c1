import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServerUrl } from '../../hooks/useServerUrl';
import type { PdfViewer } from '../../services/pdfViewer';
import { requestSignedLink } from '../../store/api/attachmentRequests';
import { QueryContent, type QueryResult } from '../common/QueryContent';

interface PdfPreviewProps {
  attachmentId: string;
  label: string;
  height: number;
  Viewer: PdfViewer;
}

export function PdfPreview({ attachmentId, label, height, Viewer }: PdfPreviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const serverUrl = useServerUrl();
  // Not in the query cache, which would store the link, and reload the document at each refetch.
  const [link, setLink] = useState<Omit<QueryResult<string>, 'refetch'>>({ isError: false });

  const loadLink = useCallback(() => {
    dispatch(requestSignedLink(attachmentId)).then(
      ({ url }) => setLink({ isError: false, currentData: url }),
      (error: unknown) => setLink({ isError: true, error }),
    );
  }, [dispatch, attachmentId]);
  useEffect(() => loadLink(), [loadLink]);

  return (
    <View style={{ height }}>
      <QueryContent query={{ ...link, refetch: loadLink }}>
        {(path) => <Viewer url={`${serverUrl}${path}`} label={label} />}
      </QueryContent>
    </View>
  );
}
