import { strings } from '../../../src/i18n';
import { MAX_QUERY_LENGTH } from '../../../src/utils/search/limits';
import { RoundButton } from '../controls';
import { getFont, Icon, Row, Text } from '../primitives';
import { colors, maxWidths, radii, sizes, spacing } from '../theme';

function SearchField(style) {
  return (
    <Row
      tag="label"
      gap={0}
      minHeight={sizes.control}
      paddingInlineStart={spacing.gutter}
      border={`1px solid ${colors.fieldBorder}`}
      borderRadius={radii.md}
      background={colors.card}
      {...style}
    >
      <Icon name="search-outline" color="muted" />
      <input
        role="searchbox"
        aria-label={strings.catalog.searchLabel}
        placeholder={strings.catalog.searchLabel}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect="off"
        autoCapitalize="none"
        style={{
          flex: 1,
          alignSelf: 'stretch',
          paddingInline: spacing.gutter,
          outline: 0,
          font: getFont('body'),
          color: colors.text,
        }}
      />
    </Row>
  );
}

export function Header({ isWide }) {
  const favoritesButton = <RoundButton icon="heart-outline" label={strings.favorites.title} />;
  return (
    <>
      <Row>
        <Text tag="h1" variant="display" color="primary" flex={1}>
          {strings.common.appName}
        </Text>
        {isWide && <SearchField width={maxWidths.sheet} />}
        <Row flex={isWide && 1} justifyContent="flex-end">
          {isWide && favoritesButton}
          <RoundButton icon="cart-outline" label={strings.cart.title} />
        </Row>
      </Row>
      {!isWide && (
        <Row>
          <SearchField flex={1} />
          {favoritesButton}
        </Row>
      )}
    </>
  );
}
