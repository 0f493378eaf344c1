import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller differences are noise from latency and the Date header's one-second resolution. */
const CLOCK_TOLERANCE_MS = 2_000;

export interface ConnectionState {
  /** True while the server is unreachable, whatever the state of the network. */
  isOffline: boolean;
  isSocketConnected: boolean;
  /** Increases whenever events may have been missed and the server can be asked for them. */
  catchUpCount: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  isOffline: false,
  isSocketConnected: false,
  catchUpCount: 0,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverResponded: (state, { payload }: PayloadAction<{ clockOffsetMs: number | null }>) => {
      state.isOffline = false;
      const clockOffsetMs = payload.clockOffsetMs ?? state.clockOffsetMs;
      if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
    connectionLost: (state) => {
      state.isOffline = true;
    },
    socketStatusChanged: (state, { payload }: PayloadAction<{ isConnected: boolean }>) => {
      state.isSocketConnected = payload.isConnected;
    },
    catchUpRequested: (state) => {
      state.catchUpCount += 1;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.isOffline,
    selectIsSocketConnected: (state) => state.isSocketConnected,
    selectCatchUpCount: (state) => state.catchUpCount,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { serverResponded, connectionLost, socketStatusChanged, catchUpRequested } =
  connectionSlice.actions;
export const { selectIsOffline, selectIsSocketConnected, selectCatchUpCount, selectClockOffsetMs } =
  connectionSlice.selectors;
