import { SettingsScreen } from '../../components/admin/editing/SettingsScreen';
import { SetupGuide } from '../../components/admin/setup/SetupGuide';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { strings } from '../../i18n';

export function SetupScreen() {
  return (
    <SettingsScreen title={strings.launchSteps.screenTitle}>
      <CatalogGate>
        <SetupGuide />
      </CatalogGate>
    </SettingsScreen>
  );
}
