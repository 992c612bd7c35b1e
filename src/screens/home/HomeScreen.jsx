/** Home: search, the hero and the categories. It is the only screen that loads at start. */
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { CategoryGrid } from '../../components/home/CategoryGrid';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeHero } from '../../components/home/HomeHero';
import { Screen, SearchField, SectionHeader } from '../../components/ui';
import { strings } from '../../i18n';

export function HomeScreen() {
  const router = useRouter();
  const [query, setQuery] = useState('');
  const openCatalog = (params) => router.navigate({ pathname: '/catalog', params });
  return (
    <Screen isTab width="wide" header={<HomeHeader />}>
      <SearchField
        label={strings.home.searchPlaceholder}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => openCatalog({ query })}
      />
      <HomeHero onBrowse={openCatalog} />
      <CatalogGate>
        <SectionHeader
          title={strings.home.categories}
          action={{ label: strings.home.showAll, onPress: openCatalog }}
        />
        <CategoryGrid onSelect={(categoryId) => openCatalog({ categoryId })} />
      </CatalogGate>
    </Screen>
  );
}
