import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { TaskType, TemplateId } from './project.types';
import type { VisibleRange } from './view.types';

export type TabParamList = {
  Library: undefined;
  Resources: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `projectId`, the editor shows the project that is already open. */
  Editor: { projectId?: string; focusTaskId?: string };
  TaskEditor:
    | { taskId: string }
    | {
        draftName: string;
        type: TaskType;
        belowTaskId: string | null;
        linkToPrevious: boolean;
      };
  ProjectSettings: undefined;
  NewProject: { templateId?: TemplateId } | undefined;
  ProjectResources: undefined;
  Overview: undefined;
  ImportExport: {
    tab: 'export' | 'import';
    visibleRange: VisibleRange | null;
    shouldPrint?: boolean;
  };
  ImportReview: undefined;
  RecentlyDeleted: undefined;
  Help: undefined;
  About: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
