import { Path, Svg } from 'react-native-svg';

import { useAppTheme } from '../../context/ThemeContext';
import { createUseIconProps, STONE_USE_PATHS } from '../../theme/stoneUseIcons';

export function StoneUseIcon({ stoneUse, size }) {
  return (
    <Svg {...createUseIconProps(size, useAppTheme().colors.primary)}>
      <Path d={STONE_USE_PATHS[stoneUse]} />
    </Svg>
  );
}
