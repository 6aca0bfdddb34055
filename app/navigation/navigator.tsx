import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/styles/theme';
import { OriginalScreen } from '../deletion/original-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { SlicerScreen } from '../slicer/slicer-screen';
import { SliceViewerScreen } from '../tasks/slice-viewer-screen';
import { TaskDetailScreen } from '../tasks/task-detail-screen';
import type { StackRoutes } from './routes';
import { Tabs } from './tabs';
import { useIncomingLinks } from './use-incoming-links';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const palette = usePalette();
  const dark = useColorScheme() === 'dark';
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette['accent-ink'],
        background: palette.background,
        card: palette.background,
        text: palette.ink,
        border: palette.line,
        notification: palette.accent,
      },
    }),
    [dark, palette],
  );
}

export function Navigator({ isFirstRun }: { isFirstRun: boolean }) {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const animation = useReducedMotion() ? 'none' : 'default';
  useIncomingLinks(navigation, isFirstRun);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}>
      {/* Back is a swipe from the edge only, so that panning a zoomed picture doesn't leave it. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* A drag of the band must never turn into a swipe back. */}
        <Stack.Screen name="Slicer" component={SlicerScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="SliceViewer" component={SliceViewerScreen} />
        <Stack.Screen name="Original" component={OriginalScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
