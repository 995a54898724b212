import { PortalProvider } from '@gorhom/portal';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmationHost } from '@/components/ui';
import { queryClient, setServerUrl } from '@/core/network';
import type { StackRoutes } from '@/core/routes';
import { restoreSession } from '@/core/session';
import { i18n } from '@/i18n';
import { AdaptersProvider } from '@/platform';

import { prepareViewer, SERVER_URL, type ViewerOptions } from './prepareViewer';

type AnyScreen = ComponentType<any>;

interface RenderScreenOptions extends ViewerOptions {
  params?: object;
  /** Real screens for other routes. The remaining routes render nothing. */
  screens?: Partial<Record<keyof StackRoutes, AnyScreen>>;
}

const EmptyScreen = () => null;

const EMPTY_SCREENS: Record<keyof StackRoutes, AnyScreen> = {
  Tabs: EmptyScreen,
  SignIn: EmptyScreen,
  Explore: EmptyScreen,
  Compose: EmptyScreen,
  EditPost: EmptyScreen,
  PostDetail: EmptyScreen,
  MyPosts: EmptyScreen,
  Conversation: EmptyScreen,
  Inbox: EmptyScreen,
  NotificationSettings: EmptyScreen,
  BusinessCard: EmptyScreen,
  BusinessEditor: EmptyScreen,
  BusinessPro: EmptyScreen,
  CircleDetail: EmptyScreen,
  CircleMembers: EmptyScreen,
  CreateCircle: EmptyScreen,
  EditCircle: EmptyScreen,
  JoinCircle: EmptyScreen,
  Settings: EmptyScreen,
  Profile: EmptyScreen,
  BlockList: EmptyScreen,
  DeleteAccount: EmptyScreen,
};

const Stack = createNativeStackNavigator();

/** Renders `Screen` on a stack above the tabs, inside the app's providers. */
export async function renderScreen(Screen: AnyScreen, options: RenderScreenOptions = {}) {
  const adapters = await prepareViewer(options);
  setServerUrl(SERVER_URL);
  await restoreSession(adapters.tokenStorage);

  const navigation = createNavigationContainerRef<StackRoutes>();
  const screens = { ...EMPTY_SCREENS, ...options.screens, ScreenUnderTest: Screen };
  const routes = [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params: options.params }];

  const view = render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <AdaptersProvider adapters={adapters}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer ref={navigation} initialState={{ index: 1, routes }}>
              <PortalProvider>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  {Object.entries(screens).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                  ))}
                </Stack.Navigator>
                <ConfirmationHost />
              </PortalProvider>
            </NavigationContainer>
          </QueryClientProvider>
        </AdaptersProvider>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return { adapters, navigation, unmount: view.unmount };
}
