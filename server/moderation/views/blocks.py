from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from common.pagination import PageQuerySerializer
from common.views import get_base_url
from moderation.schemas import Block, BlockPage
from moderation.selectors.blocks import build_block, list_blocks
from moderation.services.blocks import (
    block_message_sender,
    block_named_user,
    block_post_author,
    delete_block,
)


class BlockPostView(APIView):
    @extend_schema(operation_id="blockPostAuthor", request=None, responses=Block)
    def post(self, request: Request, post_id: UUID) -> Response:
        """Blocks a named author. For an anonymous post, hides only the post and its thread."""
        block = block_post_author(blocker=get_member(request), post_id=post_id)
        return Response(build_block(block, get_base_url(request)))


class BlockMessageView(APIView):
    @extend_schema(operation_id="blockMessageSender", request=None, responses=Block)
    def post(self, request: Request, message_id: UUID) -> Response:
        """Blocks a named sender. For an anonymous author, hides only the post and its thread."""
        block = block_message_sender(blocker=get_member(request), message_id=message_id)
        return Response(build_block(block, get_base_url(request)))


class BlockUserView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses=Block)
    def post(self, request: Request, user_id: UUID) -> Response:
        block = block_named_user(blocker=get_member(request), user_id=user_id)
        return Response(build_block(block, get_base_url(request)))


class BlockListView(APIView):
    @extend_schema(operation_id="listBlocks", parameters=[PageQuerySerializer], responses=BlockPage)
    def get(self, request: Request) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        return Response(
            list_blocks(blocker=get_member(request), base_url=get_base_url(request), **query)
        )


class BlockView(APIView):
    @extend_schema(operation_id="deleteBlock", responses={204: None})
    def delete(self, request: Request, block_id: UUID) -> Response:
        delete_block(blocker=get_member(request), block_id=block_id)
        return Response(status=HTTPStatus.NO_CONTENT)
