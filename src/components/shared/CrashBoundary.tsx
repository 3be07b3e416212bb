import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrashReporter } from '@/services/crashReports/crashReporter';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Reports a render error and offers to mount the screens again. The store is not affected. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.crashReporter.recordError(error);
    // After a crash at launch, the navigator never hides it.
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
