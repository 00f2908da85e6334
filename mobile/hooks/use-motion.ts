import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether things may move. They stay still until the system has said that the user does not mind. */
export const useMotion = create<boolean>(() => false);

const follow = (reduced: boolean): void => useMotion.setState(!reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
