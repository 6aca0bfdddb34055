import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { AppContext, type RunningApp } from '@/components/app-context';
import { OverlayHost } from '@/components/ui';
import { Navigator } from '../navigation/navigator';
import { OnboardingScreen } from '../onboarding/onboarding-screen';
import { TroubleScreen } from './trouble-screen';

export function OpenedApp({ app, isFirstRun }: { app: RunningApp; isFirstRun: boolean }) {
  const isOnboarded = useStore(app.settings, settings => settings.onboarded);

  // After the first render, so that years of tasks don't hold up the first screen.
  useEffect(() => void app.start(), [app]);

  const recoveryScreen = (
    <TroubleScreen
      title="Something went wrong"
      message="Tearoff couldn't show this screen. Your tasks and slices are safe."
      action={{ title: 'Restart Tearoff', onPress: app.restart }}
    />
  );

  return (
    <ErrorBoundary fallback={recoveryScreen}>
      <AppContext value={app}>
        <OverlayHost onInterruption={app.device.links.onOpen}>
          {isOnboarded ? <Navigator isFirstRun={isFirstRun} /> : <OnboardingScreen />}
        </OverlayHost>
      </AppContext>
    </ErrorBoundary>
  );
}
