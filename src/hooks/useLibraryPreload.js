/**
 * Metro's `inlineRequires` moves each `require` to where its import is first read, so a library
 * initializes on first use. That shortens the start, but the first tap on a product or a sheet
 * would then wait for the four libraries below. This module initializes them before that tap.
 */
import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const PRELOAD_INTERVAL_MS = 200;
// Each compiles to `() => require(packageName)[exportName]`. Dependencies come first.
const LIBRARY_LOADERS = [
  () => useSharedValue,
  () => GestureDetector,
  () => BottomSheetFooter,
  () => useForm,
];

/** Initializes one library per task, so that input is handled between them. */
export function useLibraryPreload() {
  useEffect(() => {
    const timers = LIBRARY_LOADERS.map((loadLibrary, index) =>
      setTimeout(loadLibrary, (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);
}
