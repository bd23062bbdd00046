import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

export function createNativeHaptics(): Haptics {
  return { trigger: effect => HapticFeedback.trigger(effect) };
}
