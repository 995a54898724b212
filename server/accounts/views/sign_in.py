from http import HTTPStatus
from urllib.parse import urlencode

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.google import SignInError
from accounts.models import User
from accounts.schemas import Me, SignInResult, TokenPair
from accounts.serializers import (
    GoogleCallbackSerializer,
    RefreshTokenSerializer,
    SignInSerializer,
    StartSignInSerializer,
)
from accounts.services.sessions import end_session, refresh_session, start_session
from accounts.services.sign_in import create_sign_in_code, redeem_sign_in_code, upsert_user
from accounts.sign_in_state import AppState, WebState, decode_state
from accounts.views.consent import build_redirect, fetch_callback_identity, redirect_to_google
from accounts.views.web import complete_web_sign_in, redirect_to_failure_page
from common.views import PublicView, get_base_url


class GoogleStartView(PublicView):
    @extend_schema(
        operation_id="startGoogleSignIn",
        parameters=[StartSignInSerializer],
        responses={302: None},
    )
    def get(self, request: Request) -> HttpResponse:
        """Opened in the system browser. Redirects to Google's consent page."""
        state = AppState(**StartSignInSerializer.parse(request.query_params))
        return redirect_to_google(request, state)


class GoogleCallbackView(PublicView):
    @extend_schema(
        operation_id="completeGoogleConsent",
        parameters=[GoogleCallbackSerializer],
        responses={302: None},
    )
    def get(self, request: Request) -> HttpResponse:
        """Google's redirect target. Redirects to the app's `redirectUri` with `code` or `error`."""
        query = GoogleCallbackSerializer.parse(request.query_params)
        try:
            state = decode_state(query["state"])
        except SignInError as error:
            return redirect_to_failure_page(error)
        if isinstance(state, WebState):
            return complete_web_sign_in(request._request, state, query["code"])
        try:
            user = upsert_user(fetch_callback_identity(request, state, query["code"]))
            result = {"code": create_sign_in_code(user=user, code_challenge=state.code_challenge)}
        except SignInError as error:
            result = {"error": error.code}
        return build_redirect(f"{state.redirect_uri}?{urlencode(result)}")


class SignInView(PublicView):
    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=SignInResult)
    def post(self, request: Request) -> Response:
        """Exchanges the single-use code and its PKCE verifier for tokens."""
        user = redeem_sign_in_code(**SignInSerializer.parse(request.data))
        return build_sign_in_response(request, user)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshSession", request=RefreshTokenSerializer, responses=TokenPair
    )
    def post(self, request: Request) -> Response:
        return Response(refresh_session(**RefreshTokenSerializer.parse(request.data)))


class SignOutView(PublicView):
    @extend_schema(
        operation_id="signOut",
        request=RefreshTokenSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        end_session(**RefreshTokenSerializer.parse(request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


def build_sign_in_response(request: Request, user: User) -> Response:
    tokens = start_session(user=user)
    return Response(
        SignInResult(
            access_token=tokens.access_token,
            refresh_token=tokens.refresh_token,
            user=Me.from_user(user, get_base_url(request)),
        )
    )
