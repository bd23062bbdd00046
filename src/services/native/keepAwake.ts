import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../keepAwake';

export function createNativeKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      activateKeepAwake();
      return () => {
        lockCount -= 1;
        if (lockCount === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
