import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSessionUserId } from '@/core/session';

type MemberActionWrapper = <Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
) => (...parameters: Parameters) => void;

/** Returns a wrapper for callbacks that need an account. A guest goes to Sign-in instead. */
export function useMemberAction(): MemberActionWrapper {
  const navigation = useNavigation();
  const isMember = useSessionUserId() !== null;
  return useCallback<MemberActionWrapper>(
    (action) =>
      (...parameters) => {
        if (isMember) action(...parameters);
        else navigation.navigate('SignIn');
      },
    [isMember, navigation],
  );
}
