import type { TextPreview } from '@quadside/rules/files/textPreview';
import { baseApi } from './baseApi';

const textPreviewsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getTextPreview: build.query<TextPreview, string>({
      query: (attachmentId) => ({ url: `/attachments/${attachmentId}/text` }),
      // A class's source files would otherwise accumulate in memory while it is graded.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetTextPreviewQuery } = textPreviewsApi;
