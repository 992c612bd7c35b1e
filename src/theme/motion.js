import { Platform } from 'react-native';

/** Options for every `Animated` call; the web has no native driver. */
export const animationDriver = { useNativeDriver: Platform.OS !== 'web' };

export const PRESSED_SCALE = 0.98;
export const PRESSED_OPACITY = 0.8;
export const DISABLED_OPACITY = 0.5;
