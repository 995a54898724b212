import { SignInScreen } from './screens/SignInScreen';

export { AccountButton } from './components/AccountButton';
export { GuestPrompt } from './components/GuestPrompt';
export { useMemberAction } from './hooks/useMemberAction';
export { useOpenOperatorLink } from './hooks/useOpenOperatorLink';
export { useUpdateViewer } from './hooks/useUpdateViewer';
export { useViewer, useViewerQuery } from './hooks/useViewer';
export { signOut } from './signOut';

export const authScreens = {
  SignIn: { screen: SignInScreen, linking: 'sign-in', options: { animation: 'slide_from_bottom' } },
} as const;
