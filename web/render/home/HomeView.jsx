/** Home as a guest first sees it. */
import { strings } from '../../../src/i18n';
import { MIN_WIDE_LAYOUT_WIDTH } from '../../../src/theme/layoutMetrics';
import { findHeroImageKey, listHomeCategories, listHomeUses } from '../../../src/utils/homeContent';
import { selectActiveDocuments } from '../../../src/utils/selectActiveDocuments';
import { TextButton } from '../controls';
import { Breakpoint, Row, Text } from '../primitives';
import { PageColumn, Screen, ScrollArea } from '../surfaces';
import { spacing } from '../theme';
import { CategoryGrid } from './CategoryGrid';
import { Header } from './Header';
import { Hero } from './Hero';
import { TabBar } from './TabBar';
import { UseLinks } from './UseLinks';

export function HomeView({ catalog }) {
  const activeDocuments = selectActiveDocuments(catalog);
  const heroImageKey = findHeroImageKey(activeDocuments);
  const stoneUses = listHomeUses(activeDocuments.products);
  const categories = listHomeCategories(activeDocuments);

  const renderLayout = (isWide) => (
    <Screen header={<Header isWide={isWide} />}>
      <ScrollArea>
        <PageColumn gap={spacing.gutter} paddingTop={spacing.xs} paddingBottom={spacing.lg}>
          <Hero imageKey={heroImageKey} isWide={isWide} />
          {stoneUses.length > 0 && <UseLinks stoneUses={stoneUses} isWide={isWide} />}
          <Row justifyContent="space-between">
            <Text tag="h2" variant="heading">
              {strings.home.categories}
            </Text>
            <TextButton label={strings.home.showAll} />
          </Row>
          <CategoryGrid categories={categories} />
        </PageColumn>
      </ScrollArea>
      <TabBar />
    </Screen>
  );
  return (
    <Breakpoint
      minWidth={MIN_WIDE_LAYOUT_WIDTH}
      narrow={renderLayout(false)}
      wide={renderLayout(true)}
    />
  );
}
