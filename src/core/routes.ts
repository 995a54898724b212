import type { NavigatorScreenParams } from '@react-navigation/native';

import type { GeoPoint } from './geo';

/** A rectangle in window coordinates, in points. */
export interface WindowFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type TabRoutes = {
  Map: { focusPoint?: GeoPoint } | undefined;
  Nearby: undefined;
  Messages: undefined;
  Circles: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Explore: { center?: GeoPoint; name?: string; isHeatSpot?: boolean } | undefined;
  Compose:
    | {
        draftId?: string;
        kind?: 'balloon' | 'alert' | 'event';
        circleId?: string;
        asBusiness?: boolean;
      }
    | undefined;
  EditPost: { postId: string };
  PostDetail: { postId: string; transition?: 'fade' };
  MyPosts: undefined;
  Conversation: { threadId: string; focusInput?: boolean };
  Inbox: undefined;
  NotificationSettings: undefined;
  BusinessCard: { businessId: string };
  BusinessEditor: undefined;
  BusinessPro: undefined;
  CircleDetail: { circleId: string };
  CircleMembers: { circleId: string };
  CreateCircle: undefined;
  EditCircle: { circleId: string };
  JoinCircle: { inviteCode?: string } | undefined;
  Settings: undefined;
  Profile: undefined;
  BlockList: undefined;
  DeleteAccount: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends StackRoutes {}
  }
}
