/** The steps from an empty project to a live catalog. */
import { useRouter } from 'expo-router';

import { useAccount } from '../../../context/AccountContext';
import { useCatalog } from '../../../context/CatalogContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { useCompanySettings } from '../../../hooks/useCompanySettings';
import { strings } from '../../../i18n';
import { AppText, Card, Column, MenuRow, SectionHeader, Tag } from '../../ui';

function SetupStep({ href, isDone = false, isAdminOnly = false, ...rowProps }) {
  const router = useRouter();
  const isLocked = useAccount().role !== 'admin' && isAdminOnly;
  return (
    <MenuRow {...rowProps} onPress={href && !isLocked ? () => router.push(href) : undefined}>
      {isDone && <Tag tone="success" label={strings.setupGuide.done} />}
      {!isDone && isLocked && <Tag tone="muted" label={strings.setupGuide.adminOnly} />}
    </MenuRow>
  );
}

export function SetupGuide() {
  const { maxWidths } = useAppTheme();
  const hasCategories = useCatalog((catalog) => catalog.categories.length > 0);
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
        />
        <SetupStep
          icon="images-outline"
          label={strings.setupGuide.photos}
          hint={strings.setupGuide.photosHint}
        />
      </Card>
    </Column>
  );
}
