/** A screen's title row. It has a back button when `backHref`, its fallback route, is set. */
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { useGoBack } from '../../hooks/navigation/useGoBack';
import { strings } from '../../i18n';
import { AppText } from './AppText';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';

export function ScreenHeader({ title, backHref, children }) {
  const { sizes } = useAppTheme();
  const goBack = useGoBack(backHref);
  return (
    <Row isWrapping={useIsSingleColumn()} style={{ minHeight: sizes.touchTarget, rowGap: 0 }}>
      <Row style={styles.start}>
        {backHref && (
          <RoundButton icon="arrow-forward" label={strings.common.back} onPress={goBack} />
        )}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});
