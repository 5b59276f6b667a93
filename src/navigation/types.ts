import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FeedOrder } from '@/services/api/feed';

export type AuthStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  CreateProfile: undefined;
};

export type MainTabParamList = {
  Guide: undefined;
  SpotTab: undefined;
  Collection: undefined;
  Community: undefined;
  Daily: undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  Auth: undefined;
  GuideDetail: { typeId: string };
  TypeComparison: { typeId: string; otherTypeId: string };
  Identify: undefined;
  Spot: { typeId?: string } | undefined;
  Album: undefined;
  SpottingDetail: { spottingId: string };
  Judge: { spottingId: string; order: FeedOrder };
  RecentResults: undefined;
  Profile: undefined;
  EditProfile: undefined;
  StarHistory: undefined;
  BlockedSpotters: undefined;
  DailyFeature: undefined;
  PastFeature: { date: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
