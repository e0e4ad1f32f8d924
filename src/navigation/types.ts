// The screens of the root stack and their parameters.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MediaRecord, RouteSummary } from '../domain/records';

export type RootStackRoutes = {
  Welcome: undefined;
  PermissionStep: { stepIndex: number };
  ContactSetup: undefined;
  Main: undefined;
  DestinationSearch: undefined;
  FavoriteRouteList: undefined;
  FavoriteRouteDetail: { summary: RouteSummary };
  Camera: undefined;
  MediaGallery: undefined;
  MediaViewer: { record: MediaRecord };
  AppSettings: undefined;
  ContactEdit: undefined;
  PhoneSetup: undefined;
  Practice: undefined;
  IncidentHistory: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackRoutes> = NativeStackScreenProps<
  RootStackRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges into the library's interface.
    interface RootParamList extends RootStackRoutes {}
  }
}
