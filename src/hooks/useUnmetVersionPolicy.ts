import { isOlderVersion } from '@quadside/rules/versions/comparison';
import type { VersionPolicy } from '@quadside/rules/versions/types';
import { skipToken } from '@reduxjs/toolkit/query';
import { useServices } from '../contexts/ServicesContext';
import { useGetVersionPolicyQuery } from '../store/api/versionPolicyApi';
import { useServerUrl } from './useServerUrl';

/** Returns the server's policy once it is known to exclude this release, and null until then. */
export function useUnmetVersionPolicy(): VersionPolicy | null {
  const { appVersion } = useServices();
  const serverUrl = useServerUrl();
  const { unmetPolicy } = useGetVersionPolicyQuery(serverUrl === null ? skipToken : { serverUrl }, {
    refetchOnFocus: true,
    // Selecting keeps each background check from re-rendering the whole app.
    selectFromResult: ({ currentData: policy }) => ({
      unmetPolicy:
        policy?.minimumVersion && isOlderVersion(appVersion, policy.minimumVersion) ? policy : null,
    }),
  });
  return unmetPolicy;
}
