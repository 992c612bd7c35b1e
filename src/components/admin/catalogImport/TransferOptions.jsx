/** The first step of the import screen: pick a file, or export the catalog or its template. */
import { MAX_IMPORT_ROW_COUNT } from '@marmar/domain';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatRowCount } from '../../../i18n/format';
import {
  AppIcon,
  AppText,
  Caption,
  Card,
  Column,
  ErrorNotice,
  Heading,
  OnlineButton,
  Row,
  SectionHeader,
} from '../../ui';

function OptionCard({ icon, title, hint, action, ...buttonProps }) {
  return (
    <Card>
      <Column gap="gutter">
        <Row>
          <AppIcon name={icon} size={26} color="primary" />
          <Heading>{title}</Heading>
        </Row>
        <AppText color="muted">{hint}</AppText>
        <ErrorNotice error={action.error} />
        <OnlineButton isLoading={action.isPending} onPress={action.run} {...buttonProps} />
      </Column>
    </Card>
  );
}

export function TransferOptions({ pickAction, exportAction }) {
  const isEmpty = useCatalog((catalog) => catalog.productsById.size === 0);
  return (
    <>
      <OptionCard
        icon="cloud-upload-outline"
        title={strings.catalogImport.importTitle}
        hint={strings.catalogImport.importHint(formatRowCount(MAX_IMPORT_ROW_COUNT))}
        label={strings.common.pickFile}
        action={pickAction}
      />
      <OptionCard
        icon="download-outline"
        variant="secondary"
        title={isEmpty ? strings.catalogImport.templateTitle : strings.catalogImport.exportTitle}
        hint={isEmpty ? strings.catalogImport.templateHint : strings.catalogImport.exportHint}
        label={isEmpty ? strings.catalogImport.exportTemplate : strings.catalogImport.exportCatalog}
        action={exportAction}
      />
      <SectionHeader title={strings.catalogImport.rulesTitle} />
      <Column gap="sm" role="list">
        {strings.catalogImport.rules.map((rule) => (
          <Row key={rule} role="listitem" align="flex-start">
            <AppIcon name="checkmark-circle-outline" size={20} color="primary" />
            <Column isFlexible>
              <Caption>{rule}</Caption>
            </Column>
          </Row>
        ))}
      </Column>
    </>
  );
}
