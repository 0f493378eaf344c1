import { MINUTE_MS } from '@quadside/rules/common/durations';
import type { LocalFile } from '../../services/localFiles';
import type { AppThunk } from '../appThunk';
import { sendRequest } from './sendRequest';

/** Rejects with an ApiError. Bypasses the query cache, because a multipart body is not serialisable. */
export function sendSheet<Data>(
  url: string,
  source: { file: LocalFile } | { text: string },
  fields: Record<string, string | undefined>,
): AppThunk<Promise<Data>> {
  return async (dispatch, _getState, { services }) => {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value) formData.append(name, value);
    }
    if ('text' in source) {
      formData.append('text', source.text);
    } else {
      formData.append('fileName', source.file.fileName);
      formData.append('sizeBytes', String(source.file.sizeBytes));
      await services.localFiles.appendToFormData(formData, 'file', source.file);
    }

    const { data, error } = await dispatch(
      sendRequest<Data>({
        url,
        method: 'POST',
        data: formData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: MINUTE_MS,
      }),
    );
    if (error) throw error;
    return data;
  };
}
