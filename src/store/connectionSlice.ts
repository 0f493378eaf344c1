import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller differences are noise from latency and the Date header's one-second resolution. */
const CLOCK_TOLERANCE_MS = 2_000;

export interface ConnectionState {
  /** True while the server is unreachable, whatever the state of the network. */
  isOffline: boolean;
  isSocketConnected: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  isOffline: false,
  isSocketConnected: false,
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
  },
  selectors: {
    selectIsOffline: (state) => state.isOffline,
    selectIsSocketConnected: (state) => state.isSocketConnected,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { serverResponded, connectionLost, socketStatusChanged } = connectionSlice.actions;
export const { selectIsOffline, selectIsSocketConnected, selectClockOffsetMs } =
  connectionSlice.selectors;
