import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, StoreDispatch } from '../store/createAppStore';
import type { StoreState } from '../store/rootReducer';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<StoreDispatch>();
export const useAppSelector = useSelector.withTypes<StoreState>();
