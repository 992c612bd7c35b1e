/** Reports a render error and offers to start the interface again. */
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useAppTheme } from '../context/ThemeContext';
import { useFirstViewHandover } from '../hooks/useFirstViewHandover';
import { strings } from '../i18n';
import { EmptyState } from './ui';

function CrashScreen({ resetErrorBoundary }) {
  const { colors } = useAppTheme();
  useFirstViewHandover(true);
  return (
    <View dir="rtl" role="alert" style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={strings.common.crashTitle}
        hint={strings.common.crashHint}
        action={{ label: strings.common.retry, onPress: resetErrorBoundary }}
      />
    </View>
  );
}

export function AppErrorBoundary({ children }) {
  const { crashReporter } = useServices();

  function handleError(error) {
    SplashScreen.hide();
    crashReporter.captureError(error);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
