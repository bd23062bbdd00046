import { useNavigation } from '@react-navigation/native';
import { selectIsSignedIn } from '../../api/credentialsSlice';
import { useAppStore } from '../../sync/storeHooks';

/**
 * Returns a function that resolves whether the user is signed in. If they are
 * not, it opens SignIn and waits until the calling screen is focused again.
 */
export function useRequireSignIn(): () => Promise<boolean> {
  const navigation = useNavigation();
  const store = useAppStore();
  return async () => {
    // The screen is unfocused at a second tap, and once the user has left it.
    if (!selectIsSignedIn(store.getState()) && navigation.isFocused()) {
      await new Promise<void>(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate('SignIn');
      });
    }
    return selectIsSignedIn(store.getState());
  };
}
