/** A screen's title row. It has a back button when `backHref`, its fallback route, is set. */
import { useAppTheme } from '../../context/ThemeContext';
import { useGoBack } from '../../hooks/useGoBack';
import { strings } from '../../i18n';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';

export function ScreenHeader({ title, backHref, children }) {
  const { sizes } = useAppTheme();
  const goBack = useGoBack(backHref);
  return (
    <Row style={{ minHeight: sizes.touchTarget }}>
      {backHref && (
        <RoundButton icon="arrow-forward" label={strings.common.back} onPress={goBack} />
      )}
      <Column isFlexible>
        {Boolean(title) && (
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}
