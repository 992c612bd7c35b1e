import { AccessibilityInfo } from 'react-native';

import { createStore } from '../utils/createStore';
import { useStoreSelector } from './useStoreSelector';

const motionStore = createStore({ isReduced: false });
const setReduced = (isReduced) => motionStore.setState({ isReduced });
AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export function useReducedMotion() {
  return useStoreSelector(motionStore, (state) => state.isReduced);
}
