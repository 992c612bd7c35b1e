/** Uses the browser's SVG elements, which keeps react-native-svg off the start path. */
import { useAppTheme } from '../../context/ThemeContext';
import { createUseIconProps, STONE_USE_PATHS } from '../../theme/stoneUseIcons';

export function StoneUseIcon({ stoneUse, size }) {
  return (
    <svg {...createUseIconProps(size, useAppTheme().colors.primary)}>
      <path d={STONE_USE_PATHS[stoneUse]} />
    </svg>
  );
}
