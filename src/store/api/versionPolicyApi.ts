import type { VersionPolicy } from '@quadside/rules/versions/types';
import { baseApi } from './baseApi';

export const { useGetVersionPolicyQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The argument only keys the cache, so that one server's policy never applies to another.
    getVersionPolicy: build.query<VersionPolicy, { serverUrl: string }>({
      query: () => ({ url: '/version-policy' }),
    }),
  }),
});
