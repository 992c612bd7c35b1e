/** The account's notification setting and this device's display preferences. */
import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { THEME_MODES, usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { strings } from '../../i18n';
import { ChoiceField, createOptions } from '../form';
import { Card, Column, MenuRow } from '../ui';
import { SwitchRow } from './SwitchRow';

function ThemeRow() {
  const { spacing } = useAppTheme();
  const { themeMode, updatePreferences } = usePreferences();
  const isSingleColumn = useIsSingleColumn();
  const choices = (
    <ChoiceField
      isLabelHidden
      label={strings.profile.theme}
      options={createOptions(THEME_MODES, strings.profile.themeModes)}
      value={themeMode}
      onChange={(mode) => updatePreferences({ themeMode: mode })}
      style={isSingleColumn ? { padding: spacing.md, paddingTop: 0 } : { maxWidth: '68%' }}
    />
  );
  return (
    <Column>
      <MenuRow icon="contrast-outline" label={strings.profile.theme}>
        {!isSingleColumn && choices}
      </MenuRow>
      {isSingleColumn && choices}
    </Column>
  );
}

export function SettingsCard() {
  const { profileApi } = useServices();
  const { user, profile, isProfileLoading } = useAccount();
  const { hasArabicDigits, updatePreferences } = usePreferences();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  return (
    <Card isDivided>
      {profile && (
        <SwitchRow
          icon="notifications-outline"
          label={strings.notifications.toggle}
          hint={isOnline ? strings.notifications.toggleHint : strings.common.offline}
          isOn={profile.notifyEnabled !== false}
          isDisabled={!isOnline || isProfileLoading}
          onChange={(notifyEnabled) =>
            profileApi.updateProfile(user.uid, { notifyEnabled }).catch(showError)
          }
        />
      )}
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
