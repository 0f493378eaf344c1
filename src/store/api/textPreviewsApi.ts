import type { TextPreview } from '@quadside/rules/files/textPreview';
import { baseApi } from './baseApi';

const textPreviewsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getTextPreview: build.query<TextPreview, string>({
      query: (attachmentId) => ({ url: `/attachments/${attachmentId}/text` }),
      // A class's source files would otherwise evict the feeds and chats from the offline cache.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetTextPreviewQuery } = textPreviewsApi;
