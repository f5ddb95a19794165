import { type CompositeNavigationProp, type CompositeScreenProps, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RemoteProviderType } from '../services/AiClient';
import type { ProfileType } from '../storage/Profile';

export type RootRoutes = {
  Connections: undefined;
  ProfileEditor: { profileId: string } | { type: ProfileType };
  KnownHosts: undefined;
  Terminal: { profileId: string };
  Workspace: { profileId: string };
  Settings: undefined;
  Licenses: undefined;
  AiProvider: { type: RemoteProviderType };
  AiModel: undefined;
  AiConsents: undefined;
};

/** The screens inside a workspace, which share its session. */
export type WorkspaceRoutes = {
  Tabs: undefined;
  Activity: undefined;
  /** Without `tableName`, the import creates a table. */
  Import: { tableName?: string };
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
