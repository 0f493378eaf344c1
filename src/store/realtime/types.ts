import type { ServerEvents } from '@quadside/rules/realtime/events';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { StoreThunk } from '../storeThunk';

export type RealtimeThunk = StoreThunk<unknown>;

export interface RealtimeEvents extends ServerEvents {
  /** Follows every connection. Events from before it were lost, so this is the time to catch up. */
  connected: undefined;
}

/** What one area of the app dispatches for each event that concerns it. */
export type RealtimeHandlers = {
  [Name in keyof RealtimeEvents]?: (payload: RealtimeEvents[Name]) => RealtimeThunk | UnknownAction;
};
