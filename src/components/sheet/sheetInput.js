import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

export const sheetInput = { Input: BottomSheetTextInput };
