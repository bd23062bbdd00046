type HapticEffect =
  | 'selection'
  | 'impactMedium'
  | 'notificationSuccess'
  | 'notificationError';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
