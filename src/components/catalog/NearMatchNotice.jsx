/** Labels the `products` of a selection as near matches, naming the words that they lack. */
import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { Notice } from '../ui';

export function NearMatchNotice({ selection: { products, omittedWords } }) {
  const { spacing } = useAppTheme();
  if (products.length === 0 || omittedWords.length === 0) return null;
  const wordsText = omittedWords.map((word) => `«${word}»`).join(' و');
  return (
    <Notice
      tone="info"
      isAlert
      message={strings.catalog.nearMatches(wordsText)}
      style={{ marginBottom: spacing.gutter }}
    />
  );
}
