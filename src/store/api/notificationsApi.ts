import type { NotificationToggles } from '@quadside/rules/notifications/types';
import { baseApi } from './baseApi';

export const TOGGLES_PATH = '/me/notification-toggles';

const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationToggles: build.query<NotificationToggles, void>({
      query: () => ({ url: TOGGLES_PATH }),
    }),
    updateNotificationToggles: build.mutation<NotificationToggles, Partial<NotificationToggles>>({
      query: (data) => ({ url: TOGGLES_PATH, method: 'PATCH', data }),
      async onQueryStarted(changes, { dispatch, queryFulfilled }): Promise<void> {
        const patch = dispatch(
          notificationsApi.util.updateQueryData('getNotificationToggles', undefined, (toggles) => {
            Object.assign(toggles, changes);
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const { useGetNotificationTogglesQuery, useUpdateNotificationTogglesMutation } =
  notificationsApi;
