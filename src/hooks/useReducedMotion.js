import { AccessibilityInfo } from 'react-native';

import { useStoreSelector } from '../state/useStoreSelector';
import { createStore } from '../utils/createStore';

const motionStore = createStore({ isReduced: false });
const setReduced = (isReduced) => motionStore.setState({ isReduced });
AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export function useReducedMotion() {
  return useStoreSelector(motionStore, (state) => state.isReduced);
}
