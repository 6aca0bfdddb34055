import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { TextStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNewCandidateCount } from '@/components/candidates/use-new-candidate-count';
import { usePendingCount } from '@/components/deletion/use-pending-count';
import { Icon } from '@/components/ui';
import { usePalette } from '@/styles/theme';
import { CandidatesScreen } from '../candidates/candidates-screen';
import { PendingDeletionScreen } from '../deletion/pending-deletion-screen';
import { TasksScreen } from '../tasks/tasks-screen';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 58;
const LARGEST_BADGE = 99;

const Tab = createBottomTabNavigator<TabRoutes>();

/** Beside the icon, and with a width of its own, or the icon's box would cut "99+" short. */
function badgeStyle(text: string): TextStyle {
  const width = 11 + 7 * text.length;
  return {
    start: 20,
    width,
    maxWidth: width,
    paddingHorizontal: 0,
    fontSize: 11,
    fontWeight: '600',
  };
}

function tabOptions(
  title: string,
  icon: 'images' | 'checkmark-circle' | 'trash',
  testID: string,
  badge?: { count: number; meaning: string },
): BottomTabNavigationOptions {
  const count = badge?.count ?? 0;
  const text = count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : String(count);
  return {
    title,
    tabBarButtonTestID: testID,
    tabBarBadge: count ? text : undefined,
    tabBarBadgeStyle: badgeStyle(text),
    tabBarAccessibilityLabel: count ? `${title}, ${count} ${badge?.meaning}` : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        tone={focused ? 'accent-ink' : 'secondary'}
      />
    ),
  };
}

export function Tabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const unseen = { count: useNewCandidateCount(), meaning: 'new' };
  const pending = { count: usePendingCount(), meaning: 'waiting' };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, elevation: 0 },
      }}>
      <Tab.Screen
        name="Candidates"
        component={CandidatesScreen}
        options={tabOptions('Candidates', 'images', 'tab-candidates', unseen)}
      />
      <Tab.Screen
        name="Tasks"
        component={TasksScreen}
        options={tabOptions('Tasks', 'checkmark-circle', 'tab-tasks')}
      />
      <Tab.Screen
        name="PendingDeletion"
        component={PendingDeletionScreen}
        options={tabOptions('Pending Deletion', 'trash', 'tab-deletion', pending)}
      />
    </Tab.Navigator>
  );
}
