/** The steps from an empty project to a live catalog and, for an admin, to the launch. */
import { useAccount } from '../../../context/AccountContext';
import { useCatalog } from '../../../context/CatalogContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { useCompanySettings } from '../../../hooks/useCompanySettings';
import { strings } from '../../../i18n';
import { AppText, Card, Column, SectionHeader } from '../../ui';
import { LaunchSteps } from './LaunchSteps';
import { SetupStep } from './SetupStep';
import { TestNotification } from './TestNotification';

export function SetupGuide() {
  const { maxWidths } = useAppTheme();
  const hasCategories = useCatalog((catalog) => catalog.categories.length > 0);
  const { role } = useAccount();
  const products = useCatalog((catalog) => catalog.products);
  const hasProducts = products.length > 0;
  const hasCompanySettings = Boolean(useCompanySettings().data);
  return (
    <Column gap="gutter" style={{ maxWidth: maxWidths.form }}>
      <Column>
        <SectionHeader title={strings.setupGuide.title} />
        <AppText color="muted">{strings.setupGuide.hint}</AppText>
      </Column>
      <Card isDivided>
        <SetupStep
          icon="business-outline"
          label={strings.setupGuide.company}
          hint={strings.setupGuide.companyHint}
          href="/admin/company"
          isDone={hasCompanySettings}
          isAdminOnly
        />
        <SetupStep
          icon="grid-outline"
          label={strings.setupGuide.categories}
          hint={strings.setupGuide.categoriesHint}
          href="/admin/categories"
          isDone={hasCategories}
          isAdminOnly
        />
        <SetupStep
          icon="document-text-outline"
          label={strings.setupGuide.products}
          hint={strings.setupGuide.productsHint}
          href="/admin/products/import"
          isDone={hasProducts}
        />
        <SetupStep
          icon="images-outline"
          label={strings.setupGuide.photos}
          hint={strings.setupGuide.photosHint}
          href={hasProducts && '/admin/products/photos'}
          isDone={hasProducts && products.every(({ imageKeys }) => imageKeys.length > 0)}
        />
      </Card>
      {role === 'admin' && (
        <>
          <LaunchSteps />
          <TestNotification />
        </>
      )}
    </Column>
  );
}
