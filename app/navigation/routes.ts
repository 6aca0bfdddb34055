import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickedImage } from '@/native/pickers';

export type TabRoutes = {
  Candidates: undefined;
  Tasks: undefined;
  PendingDeletion: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Slicer: { assetId: string } | { picked: PickedImage };
  TaskDetail: { taskId: string; justSaved?: boolean };
  SliceViewer: { taskId: string };
  Original: { assetId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {
      Tabs: StackRoutes['Tabs'];
    }
  }
}
