import type { Language } from '@quadside/rules/common/languages';
import type { NotificationToggles } from '@quadside/rules/notifications/types';
import { baseApi } from './baseApi';

export const TOGGLES_PATH = '/me/notification-toggles';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationToggles: build.query<NotificationToggles, void>({
      query: () => ({ url: TOGGLES_PATH }),
    }),
    setLanguage: build.mutation<void, Language>({
      query: (language) => ({ url: '/me/language', method: 'PUT', data: { language } }),
    }),
    setTimeZone: build.mutation<void, string>({
      query: (timeZone) => ({ url: '/me/time-zone', method: 'PUT', data: { timeZone } }),
    }),
    updateNotificationToggles: build.mutation<NotificationToggles, Partial<NotificationToggles>>({
      query: (data) => ({ url: TOGGLES_PATH, method: 'PATCH', data }),
      async onQueryStarted(changes, { dispatch, queryFulfilled }): Promise<void> {
        const patch = dispatch(patchToggles(changes));
        await queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export function patchToggles(
  changes: Partial<NotificationToggles>,
): ReturnType<typeof baseApi.util.updateQueryData> {
  return notificationsApi.util.updateQueryData('getNotificationToggles', undefined, (toggles) => {
    Object.assign(toggles, changes);
  });
}

export const {
  useGetNotificationTogglesQuery,
  useSetLanguageMutation,
  useSetTimeZoneMutation,
  useUpdateNotificationTogglesMutation,
} = notificationsApi;
