/** BottomSheetTextInput calls an API that react-native-web lacks; browsers handle the keyboard. */
import { TextInput } from 'react-native';

export const sheetInput = { Input: TextInput };
