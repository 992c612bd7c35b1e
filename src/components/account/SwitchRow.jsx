/** A MenuRow with the platform's switch. */
import { Platform, Switch } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { doubleTapGuard } from '../../hooks/useGuardedPress';
import { MenuRow } from '../ui';

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }) {
  const { colors } = useAppTheme();
  return (
    <MenuRow {...rowProps}>
      <Switch
        aria-label={rowProps.label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={(value) => !doubleTapGuard.isSecondTapInProgress() && onChange(value)}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        thumbColor={colors.onImage}
        {...Platform.select({ web: { activeThumbColor: colors.onImage, style: { height: 26 } } })}
      />
    </MenuRow>
  );
}
