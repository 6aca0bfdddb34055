import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp } from '@/components/app-context';
import { parseAppLink } from '@/domain/app-link';
import type { StackRoutes } from './routes';

/** Opens the task that a link names, with Back leading to Tasks. An unknown one opens Tasks. */
export function useIncomingLinks(
  navigation: NavigationContainerRefWithCurrent<StackRoutes>,
  followLaunchLink: boolean,
): void {
  const { device, tasks } = useApp();

  useEffect(() => {
    async function follow(url: string | null) {
      const link = url === null ? null : parseAppLink(url);
      if (!link) return;
      await tasks.load();
      if (!navigation.isReady()) return;
      navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true });
      if (link.taskId && tasks.get(link.taskId)) {
        navigation.navigate('TaskDetail', { taskId: link.taskId });
      }
    }
    if (followLaunchLink) void device.links.initial().then(follow);
    return device.links.onOpen(follow);
  }, [device, tasks, navigation, followLaunchLink]);
}
