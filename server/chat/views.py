from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member, get_viewer
from accounts.permissions import IsMemberOrReadOnly
from chat.models import RequestAnswer
from chat.schemas import (
    DirectThread,
    DirectThreadPage,
    ThreadDetail,
    ThreadMessage,
    ThreadMessagePage,
    UnreadCount,
)
from chat.selectors.access import get_visible_thread
from chat.selectors.direct import get_unread_messages, list_direct_threads
from chat.selectors.history import list_messages
from chat.serializers import MarkThreadReadSerializer, OpenDirectThreadSerializer
from chat.services.direct import answer_request, open_direct_thread, require_direct_messages
from chat.services.messages import mark_thread_read
from common.pagination import PageQuerySerializer
from common.views import get_base_url
from posts.selectors.access import get_viewer_id


class DirectThreadListView(APIView):
    @extend_schema(
        operation_id="listDirectThreads",
        parameters=[PageQuerySerializer],
        responses=DirectThreadPage,
    )
    def get(self, request: Request) -> Response:
        require_direct_messages()
        viewer, base_url = get_member(request), get_base_url(request)
        query = PageQuerySerializer.parse(request.query_params)
        threads, next_cursor = list_direct_threads(viewer=viewer, **query)
        results = [DirectThread.from_listed_thread(thread, viewer, base_url) for thread in threads]
        return Response(DirectThreadPage(results=results, next_cursor=next_cursor))

    @extend_schema(
        operation_id="openDirectThread",
        request=OpenDirectThreadSerializer,
        responses={HTTPStatus.OK.value: ThreadDetail, HTTPStatus.CREATED.value: ThreadDetail},
    )
    def post(self, request: Request) -> Response:
        user = get_member(request)
        peer_id = OpenDirectThreadSerializer.parse(request.data)["user_id"]
        thread, is_new = open_direct_thread(user=user, peer_id=peer_id)
        return Response(
            ThreadDetail.from_thread(thread, user, get_base_url(request)),
            status=HTTPStatus.CREATED if is_new else HTTPStatus.OK,
        )


class UnreadMessageCountView(APIView):
    @extend_schema(operation_id="getUnreadMessageCount", responses=UnreadCount)
    def get(self, request: Request) -> Response:
        return Response(UnreadCount(unread_count=get_unread_messages(get_member(request)).count()))


class ThreadView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(operation_id="getThread", responses=ThreadDetail)
    def get(self, request: Request, thread_id: UUID) -> Response:
        viewer = get_viewer(request)
        thread = get_visible_thread(viewer, thread_id)
        return Response(ThreadDetail.from_thread(thread, viewer, get_base_url(request)))


class MessageListView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(
        operation_id="listMessages", parameters=[PageQuerySerializer], responses=ThreadMessagePage
    )
    def get(self, request: Request, thread_id: UUID) -> Response:
        viewer, base_url = get_viewer(request), get_base_url(request)
        query = PageQuerySerializer.parse(request.query_params)
        thread = get_visible_thread(viewer, thread_id)
        messages, next_cursor = list_messages(viewer=viewer, thread=thread, **query)
        viewer_id = get_viewer_id(viewer)
        results = [ThreadMessage.from_message(message, viewer_id, base_url) for message in messages]
        return Response(ThreadMessagePage(results=results, next_cursor=next_cursor))


class ThreadReadView(APIView):
    # A suspended user can read, and so can clear their unread counts.
    permission_classes = (IsAuthenticated,)

    @extend_schema(
        operation_id="markThreadRead", request=MarkThreadReadSerializer, responses={204: None}
    )
    def post(self, request: Request, thread_id: UUID) -> Response:
        values = MarkThreadReadSerializer.parse(request.data)
        mark_thread_read(user=get_member(request), thread_id=thread_id, **values)
        return Response(status=HTTPStatus.NO_CONTENT)


class RequestAnswerView(APIView):
    answer: RequestAnswer

    def post(self, request: Request, thread_id: UUID) -> Response:
        user = get_member(request)
        thread = answer_request(user=user, thread_id=thread_id, answer=self.answer)
        return Response(ThreadDetail.from_thread(thread, user, get_base_url(request)))


@extend_schema_view(
    post=extend_schema(operation_id="acceptThreadRequest", request=None, responses=ThreadDetail)
)
class AcceptRequestView(RequestAnswerView):
    answer = RequestAnswer.ACCEPTED


@extend_schema_view(
    post=extend_schema(operation_id="declineThreadRequest", request=None, responses=ThreadDetail)
)
class DeclineRequestView(RequestAnswerView):
    answer = RequestAnswer.DECLINED
