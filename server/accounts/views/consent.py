"""The round trip to Google's consent page, which the app and the web pages share."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.urls import reverse

from accounts.google import GoogleIdentity, SignInError, build_authorization_url, fetch_identity
from accounts.sign_in_state import AppState, WebState, encode_state


def build_redirect(url: str) -> HttpResponse:
    # HttpResponseRedirect refuses the app's URL scheme.
    headers = {"Location": url, "Cache-Control": "no-store"}
    return HttpResponse(status=HTTPStatus.FOUND, headers=headers)


def get_callback_url(request: HttpRequest) -> str:
    return request.build_absolute_uri(reverse("google-callback"))


def redirect_to_google(request: HttpRequest, state: AppState | WebState) -> HttpResponse:
    return build_redirect(
        build_authorization_url(
            callback_url=get_callback_url(request), state=encode_state(state), nonce=state.nonce
        )
    )


def fetch_callback_identity(
    request: HttpRequest, state: AppState | WebState, authorization_code: str | None
) -> GoogleIdentity:
    if authorization_code is None:
        code = "access_denied" if request.GET.get("error") == "access_denied" else None
        raise SignInError("Google returned no authorization code.", code=code)
    return fetch_identity(
        authorization_code=authorization_code,
        callback_url=get_callback_url(request),
        nonce=state.nonce,
    )
