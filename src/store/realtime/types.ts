import type { ServerEvents } from '@quadside/rules/realtime/events';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ThunkDependencies } from '../appThunk';
import type { StoreState } from '../rootReducer';

export type RealtimeThunk = ThunkAction<unknown, StoreState, ThunkDependencies, UnknownAction>;

export interface RealtimeEvents extends ServerEvents {
  /** Follows every connection. Events from before it were lost, so this is the time to catch up. */
  connected: undefined;
}

/** What one area of the app dispatches for each event that concerns it. */
export type RealtimeHandlers = {
  [Name in keyof RealtimeEvents]?: (payload: RealtimeEvents[Name]) => RealtimeThunk | UnknownAction;
};
