/** Lists the screens that change many products at once. */
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { strings } from '../../../i18n';
import { Sheet } from '../../sheet';
import { AppButton, Card, MenuRow } from '../../ui';

const TOOLS = [
  { routeName: 'import', icon: 'document-text-outline', label: strings.catalogImport.title },
  { routeName: 'photos', icon: 'images-outline', label: strings.photoUpload.title },
  { routeName: 'previews', icon: 'home-outline', label: strings.textureAdmin.title },
  { routeName: 'tiers', icon: 'stats-chart-outline', label: strings.tierProposal.title },
];

export function CatalogToolsMenu() {
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openTool(routeName) {
    setIsSheetOpen(false);
    router.push(`/admin/products/${routeName}`);
  }

  return (
    <>
      <AppButton
        variant="text"
        isCompact
        label={strings.productAdmin.tools}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={strings.productAdmin.toolsTitle} onClose={() => setIsSheetOpen(false)}>
          <Card isDivided>
            {TOOLS.map(({ routeName, ...rowProps }) => (
              <MenuRow
                key={routeName}
                hint={strings.productAdmin.toolHints[routeName]}
                onPress={() => openTool(routeName)}
                {...rowProps}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
