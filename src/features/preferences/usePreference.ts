import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { changePreferences, type Preferences } from './preferencesSlice';

/** Like `useState`, for a setting that is stored on the device. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const dispatch = useDispatch();
  const value = useSelector(
    (state: { preferences: Preferences }) => state.preferences[name],
  );
  const setValue = useCallback(
    (nextValue: Preferences[Name]) => {
      dispatch(changePreferences({ [name]: nextValue }));
    },
    [dispatch, name],
  );
  return [value, setValue];
}
