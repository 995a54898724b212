from accounts.models import User, UserBlock
from accounts.schemas import UserSummary
from common.pagination import encode_cursor, paginate_by_time
from moderation import schemas
from posts.models import PostBlock


def list_blocks(
    *, blocker: User, cursor: str | None, limit: int, base_url: str
) -> schemas.BlockPage:
    """Merges both kinds of block, newest first. One cursor serves both tables."""
    user_blocks, user_cursor = paginate_by_time(
        UserBlock.objects.filter(blocker=blocker).select_related("blocked"),
        cursor=cursor,
        limit=limit,
    )
    post_blocks, post_cursor = paginate_by_time(
        PostBlock.objects.filter(blocker=blocker), cursor=cursor, limit=limit
    )
    blocks = [build_block(block, base_url) for block in user_blocks]
    blocks += [build_block(block, base_url) for block in post_blocks]
    blocks.sort(key=lambda block: (block.created_at, block.id), reverse=True)
    results = blocks[:limit]
    has_more = len(blocks) > limit or user_cursor or post_cursor
    next_cursor = encode_cursor((results[-1].created_at, results[-1].id)) if has_more else None
    return schemas.BlockPage(results=results, next_cursor=next_cursor)


def build_block(block: UserBlock | PostBlock, base_url: str) -> schemas.Block:
    user = UserSummary.from_user(block.blocked, base_url) if isinstance(block, UserBlock) else None
    return schemas.Block(id=block.id, user=user, created_at=block.created_at)
