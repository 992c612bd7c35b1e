import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const PRELOAD_INTERVAL_MS = 200;
// Reading a named import evaluates its module (`inlineRequires`). Dependencies come first.
const LIBRARY_LOADERS = [
  () => useSharedValue,
  () => GestureDetector,
  () => BottomSheetFooter,
  () => useForm,
];

/** Evaluates the libraries of the gallery and the sheets, one per task, before a tap needs them. */
export function useLibraryPreload() {
  useEffect(() => {
    const timers = LIBRARY_LOADERS.map((loadLibrary, index) =>
      setTimeout(loadLibrary, (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);
}
