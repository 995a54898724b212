import { useNavigation } from '@react-navigation/native';

import { useMemberAction } from '@/features/auth';

/** Returns the "+" action: Compose for a member, Sign-in for a guest. */
export function useCreatePost(): () => void {
  const navigation = useNavigation();
  return useMemberAction()(() => navigation.navigate('Compose'));
}
