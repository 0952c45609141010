import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SessionPlan} from '../domain/breathing/SessionPlan';
import type {RecordReference} from '../domain/records/Annotation';
import type {ReadingLengthSec} from '../domain/records/Reading';
import type {StrapRouteName} from '../hooks/useStrapNavigation';

export type TabParamList = {
  Home: undefined;
  Breathe: undefined;
  Training: undefined;
  Trends: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SessionPlayer: {plan: SessionPlan};
  SessionSummary: {sessionId: string};
  /** `nextRouteName` opens once a strap is connected. `isSearchRequested` lists straps although one is paired. */
  Sensor:
    {nextRouteName: StrapRouteName; isSearchRequested?: boolean} | undefined;
  /** `lengthSec` overrides the default length. */
  Measure: {lengthSec?: ReadingLengthSec} | undefined;
  /** `isOfferPending`: the draft is shortened, and the user has not chosen to keep it. */
  Result: {isOfferPending: boolean} | undefined;
  CoherenceLive: undefined;
  /** `completedSessionId` is the sweep that has just ended. */
  ResonanceFinder: {completedSessionId?: string} | undefined;
  ResonanceSweep: undefined;
  History: undefined;
  RecordDetail: RecordReference;
  Export: undefined;
  Backup: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
