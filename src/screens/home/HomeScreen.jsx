/** Home: search, the hero, the uses and the categories. */
import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { CardGridSkeleton } from '../../components/catalog/CardGridSkeleton';
import { CatalogGate, CatalogPlaceholder } from '../../components/catalog/CatalogGate';
import { RecentSearches } from '../../components/catalog/RecentSearches';
import { CategoryCardGrid } from '../../components/home/CategoryCardGrid';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeHero } from '../../components/home/HomeHero';
import { HomeSearchResults } from '../../components/home/HomeSearchResults';
import { HomeSections } from '../../components/home/HomeSections';
import { StoneUseLinks } from '../../components/home/StoneUseLinks';
import { Screen, SearchField, SectionHeader } from '../../components/ui';
import { useIsCatalogKnown } from '../../context/CatalogContext';
import { useDeferredChunk } from '../../context/ServicesContext';
import { useCatalogSearchField } from '../../hooks/catalog/useCatalogSearchField';
import { strings } from '../../i18n';

function HomeContent() {
  const router = useRouter();
  const openCategory = (categoryId = 'all') =>
    router.navigate({ pathname: '/catalog', params: { categoryId } });
  return (
    <>
      <HomeHero onBrowse={openCategory} onImport={() => router.navigate('/import')} />
      <CatalogGate skeleton={<CardGridSkeleton cardHeight={164} />}>
        <StoneUseLinks />
        <SectionHeader
          title={strings.home.categories}
          action={{ label: strings.home.showAll, onPress: openCategory }}
        />
        <CategoryCardGrid onSelect={openCategory} />
        <HomeSections />
      </CatalogGate>
    </>
  );
}

export function HomeScreen() {
  const navigation = useNavigation();
  const { screens } = useDeferredChunk();
  const canSearch = useIsCatalogKnown();
  const [query, setQuery] = useState('');
  const searchField = useCatalogSearchField(query, setQuery);
  const isSearching = query.trim() !== '';

  useEffect(() => navigation.addListener('tabPress', () => setQuery('')), [navigation]);

  // The field stays mounted while the results replace the content, so it loses no keystroke.
  const header = (
    <>
      <HomeHeader>
        <SearchField {...searchField.inputProps} />
      </HomeHeader>
      <RecentSearches searchField={searchField} />
    </>
  );

  return (
    <Screen isTab width="wide" header={header} isScrollable={!(isSearching && canSearch)}>
      {screens && <screens.PendingOfferCard isHidden={isSearching} />}
      {!isSearching && <HomeContent />}
      {isSearching && !canSearch && <CatalogPlaceholder skeleton={<CardGridSkeleton />} />}
      {isSearching && canSearch && <HomeSearchResults query={query} onClear={() => setQuery('')} />}
    </Screen>
  );
}
