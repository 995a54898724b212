import type { PostDraft } from '@/services/drafts';
import type { ApiSchemas } from '@/services/types';

import { getCurrentStatus } from './postText';

type Post = ApiSchemas['Post'];
type SectionName = 'drafts' | 'scheduled' | 'live' | 'past';

export type MyPostRow =
  | { type: 'heading'; key: SectionName }
  | { type: 'draft'; key: string; draft: PostDraft }
  | { type: 'post'; key: string; post: Post };

const SECTION_BY_STATUS: Record<Post['status'], SectionName> = {
  scheduled: 'scheduled',
  active: 'live',
  resolved: 'live',
  expired: 'past',
  hidden: 'past',
  deleted: 'past',
};

function addHeading(section: SectionName, rows: MyPostRow[]): MyPostRow[] {
  return rows.length > 0 ? [{ type: 'heading', key: section }, ...rows] : [];
}

export function buildMyPostRows(drafts: PostDraft[], posts: Post[], now: number): MyPostRow[] {
  const draftRows = drafts.map((draft): MyPostRow => ({ type: 'draft', key: draft.id, draft }));
  const postRows = (['scheduled', 'live', 'past'] as const).flatMap((section) =>
    addHeading(
      section,
      posts
        .filter((post) => SECTION_BY_STATUS[getCurrentStatus(post, now)] === section)
        .map((post) => ({ type: 'post', key: post.id, post })),
    ),
  );
  return [...addHeading('drafts', draftRows), ...postRows];
}
