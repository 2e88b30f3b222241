import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** The light tap that confirms highlight, prayed and read. */
export function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
}
