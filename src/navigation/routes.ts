import { type CompositeNavigationProp, type CompositeScreenProps, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootRoutes = {
  Workspace: { profileId: string };
  Settings: undefined;
  Licenses: undefined;
};

/** The screens inside a workspace, which share its session. */
export type WorkspaceRoutes = {
  Tabs: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type WorkspaceScreenProps<Name extends keyof WorkspaceRoutes> = CompositeScreenProps<
  NativeStackScreenProps<WorkspaceRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

type WorkspaceNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<WorkspaceRoutes>,
  NativeStackNavigationProp<RootRoutes>
>;

export function useWorkspaceNavigation(): WorkspaceNavigation {
  return useNavigation<WorkspaceNavigation>();
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation()` by declaration merging.
    interface RootParamList extends RootRoutes {}
  }
}
