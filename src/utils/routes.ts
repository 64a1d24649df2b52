import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Product } from '../../common/api/entitlements';
import type { ScanRequest } from '../../common/api/scans';

export type SignInRoutes = {
  SignIn: undefined;
  EnterCode: { email: string };
};

export type TabRoutes = {
  Positions: undefined;
  TopNames: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Edits `positionId`, or adds a position, with `symbol` filled in if it is given. */
  PositionForm: { positionId?: string; symbol?: string } | undefined;
  PositionDetail: { positionId: string };
  /** Opens a stored scan, or runs a new one. */
  HedgeResult:
    | { positionId: string; scanId: string }
    | { positionId: string; request: Omit<ScanRequest, 'id' | 'positionId'> };
  Paywall: { product: Product };
  Password: undefined;
  EarlierList: { listId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// Types `useNavigation()` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
