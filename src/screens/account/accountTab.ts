import type { ScreenTarget } from '../../navigation/types';

export const ACCOUNT_TAB: ScreenTarget = { name: 'Tabs', params: { screen: 'Account' } };
