import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ThunkDependencies } from './appThunk';
import type { StoreState } from './rootReducer';

/** Unlike AppThunk it reads the whole state, so nothing that rootReducer imports can use it. */
export type StoreThunk<Result = Promise<void>> = ThunkAction<
  Result,
  StoreState,
  ThunkDependencies,
  UnknownAction
>;
