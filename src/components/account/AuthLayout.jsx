/** The frame of the sign-in screens: a headline over a narrow form. */
import { useAppTheme } from '../../context/ThemeContext';
import { Column, Screen } from '../ui';
import { IllustratedHeader } from './IllustratedHeader';

export function AuthLayout({ title, headline, hint, children }) {
  const { maxWidths } = useAppTheme();
  return (
    <Screen title={title} backHref="/profile">
      <Column
        gap="gutter"
        style={{ width: '100%', maxWidth: maxWidths.dialog, alignSelf: 'center' }}
      >
        <IllustratedHeader headline={headline} hint={hint} />
        {children}
      </Column>
    </Screen>
  );
}
