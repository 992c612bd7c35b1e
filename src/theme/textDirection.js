/** Start alignment under RTL: native Text mirrors `left`, while the web and TextInput do not. */
import { Platform } from 'react-native';

const isWeb = Platform.OS === 'web';

export const textAlignments = {
  start: isWeb ? 'right' : 'left',
  center: 'center',
  end: isWeb ? 'left' : 'right',
};

export const inputStartAlignment = 'right';

/** Android ignores `writingDirection`, and would display a typed `12.` as `.12`. */
export const ltrInputStyle =
  Platform.OS === 'android' ? { direction: 'ltr' } : { writingDirection: 'ltr' };

/** Gives each typed line its own direction, so that `=1+1` is not displayed as `1+1=`. */
export const verbatimTextStyle = isWeb
  ? { unicodeBidi: 'plaintext' }
  : { writingDirection: 'auto' };
