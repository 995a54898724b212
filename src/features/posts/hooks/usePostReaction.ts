import { useMutation, useQueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useErrorToast } from '@/components/ui';
import { useMemberAction } from '@/features/auth';
import { invalidatePosts, replaceCachedPost } from '@/services/postCache';
import { postQuery } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

type Post = ApiSchemas['Post'];

/** Returns a function that shows a heart, vote or RSVP at once, and rolls it back on failure. */
export function usePostReaction<Choice>(
  post: Post,
  sendChoice: (postId: string, choice: Choice) => Promise<Post>,
  applyChoice: (post: Post, choice: Choice) => Post,
): (choice: Choice) => void {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const asMember = useMemberAction();
  const mutationKey = ['reaction', post.id];

  const { mutate } = useMutation({
    mutationKey,
    // Quick taps reach the server in order.
    scope: { id: post.id },
    mutationFn: (choice: Choice) => sendChoice(post.id, choice),
    onMutate: (choice) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      void queryClient.cancelQueries(postQuery(post.id), { revert: false });
      replaceCachedPost(applyChoice(post, choice));
      return post;
    },
    onSuccess: (updatedPost) => {
      // An earlier response would briefly undo a later tap.
      if (queryClient.isMutating({ mutationKey }) === 1) replaceCachedPost(updatedPost);
      if (updatedPost.status !== post.status) void invalidatePosts();
    },
    onError: (error, _choice, previousPost) => {
      if (previousPost) replaceCachedPost(previousPost);
      void queryClient.invalidateQueries(postQuery(post.id));
      showError(error);
    },
  });
  return asMember(mutate);
}
