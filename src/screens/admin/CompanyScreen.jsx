import { CompanyForm } from '../../components/admin/CompanyForm';
import { SettingsScreen } from '../../components/admin/editing/SettingsScreen';
import { AsyncContent } from '../../components/ui';
import { useCompanySettings } from '../../hooks/useCompanySettings';
import { strings } from '../../i18n';

export function CompanyScreen() {
  const resource = useCompanySettings();
  if (resource.data !== undefined) return <CompanyForm storedSettings={resource.data} />;
  return (
    <SettingsScreen title={strings.dashboard.company}>
      <AsyncContent resource={resource} />
    </SettingsScreen>
  );
}
