/** The account's notification setting and this device's display preferences. */
import { useAccount } from '../../context/AccountContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { THEME_MODES } from '../../services/storage/startupFormats';
import { ChoiceField, createOptions } from '../form';
import { Card, Column, MenuRow } from '../ui';
import { NotificationSwitch } from './NotificationSwitch';
import { SwitchRow } from './SwitchRow';

function ThemeRow() {
  const { spacing } = useAppTheme();
  const { themeMode, updatePreferences } = usePreferences();
  return (
    <Column>
      <MenuRow icon="contrast-outline" label={strings.profile.theme} />
      <ChoiceField
        isLabelHidden
        label={strings.profile.theme}
        options={createOptions(THEME_MODES, strings.profile.themeModes)}
        value={themeMode}
        onChange={(mode) => updatePreferences({ themeMode: mode })}
        style={{ margin: spacing.md, marginTop: -spacing.sm, marginBottom: spacing.sm }}
      />
    </Column>
  );
}

export function SettingsCard() {
  const { profile } = useAccount();
  const { hasArabicDigits, updatePreferences } = usePreferences();
  return (
    <Card isDivided>
      {profile && <NotificationSwitch />}
      <SwitchRow
        icon="calculator-outline"
        label={strings.profile.arabicDigits}
        hint={strings.profile.arabicDigitsHint}
        isOn={hasArabicDigits}
        onChange={(isOn) => updatePreferences({ hasArabicDigits: isOn })}
      />
      <ThemeRow />
    </Card>
  );
}
