import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, DataState, DataStore } from './dataStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<DataState>();
export const useAppStore = useStore.withTypes<DataStore>();
