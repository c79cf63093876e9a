import { ErrorBoundary } from '../components/ErrorBoundary';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Gives a tab or a pushed screen its appearance, and keeps its rendering errors from the others. */
export function ScreenLayout({ isDark = false, isTab = false, children }) {
  const renderFallback = retry => (
    <Screen isTab={isTab} title="">
      <ErrorState onRetry={retry} />
    </Screen>
  );
  return (
    <ThemeProvider isAlwaysDark={isDark}>
      <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>
    </ThemeProvider>
  );
}
