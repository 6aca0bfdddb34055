import '@/styles/global.css';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ui';
import type { Device } from '@/native/device';
import { usePalette } from '@/styles/theme';
import { OpenedApp } from './launch/opened-app';
import { TroubleScreen } from './launch/trouble-screen';
import { type Launch, useLaunch } from './launch/use-launch';

function LaunchOutcome({ launch }: { launch: Exclude<Launch, { stage: 'opening' }> }) {
  switch (launch.stage) {
    case 'opened':
      return <OpenedApp app={launch.app} isFirstRun={launch.isFirstRun} />;
    case 'newerFormat':
      return (
        <TroubleScreen
          title="Update Tearoff"
          message="Your tasks were saved by a newer version of Tearoff. They are untouched, and will open once you update."
        />
      );
    case 'failed':
      return (
        <TroubleScreen
          title="Couldn't open your tasks"
          message={launch.cause}
          action={{ title: 'Try again', onPress: launch.retry }}
        />
      );
  }
}

/** The whole app, on whichever device an entry point hands in. */
export function Root({ device }: { device: Device }) {
  const launch = useLaunch(device);
  const { background } = usePalette();
  const [hasFonts, fontError] = useFonts({ Poppins_600SemiBold, ...Ionicons.font });
  const isReady = launch.stage !== 'opening' && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) device.system.hideSplash();
  }, [device, isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor: background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ToastHost>{isReady && <LaunchOutcome launch={launch} />}</ToastHost>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
