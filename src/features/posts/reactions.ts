import type { AlertVote, RsvpState } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

type Post = ApiSchemas['Post'];

/** How the count of `option` changes when the viewer's choice goes from `previous` to `next`. */
function getCountChange<Choice>(
  option: Choice,
  previous: Choice | null,
  next: Choice | null,
): number {
  return Number(next === option) - Number(previous === option);
}

export function applyHeart(post: Post, hasHeart: boolean): Post {
  return {
    ...post,
    hasHeart,
    heartsCount: post.heartsCount + getCountChange(true, post.hasHeart, hasHeart),
  };
}

export function applyVote(post: Post, vote: AlertVote | null): Post {
  const { alert } = post;
  if (!alert) return post;
  return {
    ...post,
    alert: {
      ...alert,
      viewerVote: vote,
      seenCount: alert.seenCount + getCountChange('seen', alert.viewerVote, vote),
      goneCount: alert.goneCount + getCountChange('gone', alert.viewerVote, vote),
    },
  };
}

export function applyRsvp(post: Post, state: RsvpState | null): Post {
  const { event } = post;
  if (!event) return post;
  return {
    ...post,
    event: {
      ...event,
      viewerRsvp: state,
      interestedCount:
        event.interestedCount + getCountChange('interested', event.viewerRsvp, state),
      goingCount: event.goingCount + getCountChange('going', event.viewerRsvp, state),
    },
  };
}
