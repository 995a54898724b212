"""Pages for a browser: sign-in for the admin and for account deletion, and the deletion itself."""

from urllib.parse import urlencode

from django.conf import settings
from django.contrib import auth
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils.http import url_has_allowed_host_and_scheme
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET, require_http_methods

from accounts.authentication import get_viewer
from accounts.google import SignInError
from accounts.models import User
from accounts.services.deletion import delete_account
from accounts.sign_in_state import WebState
from accounts.views.consent import fetch_callback_identity, redirect_to_google

NONCE_SESSION_KEY = "sign_in_nonce"


def get_next_path(request: HttpRequest, default: str) -> str:
    next_path = request.GET.get("next", "")
    return next_path if url_has_allowed_host_and_scheme(next_path, allowed_hosts=None) else default


@require_GET
def start_web_sign_in(request: HttpRequest) -> HttpResponse:
    state = WebState(next_path=get_next_path(request, default=reverse("delete-account")))
    # Ties the callback to this browser, so that a forwarded link cannot sign anyone in.
    request.session[NONCE_SESSION_KEY] = state.nonce
    return redirect_to_google(request, state)


def complete_web_sign_in(
    request: HttpRequest, state: WebState, authorization_code: str | None
) -> HttpResponse:
    """Signs in to an existing account. Only the app creates accounts."""
    try:
        if request.session.pop(NONCE_SESSION_KEY, None) != state.nonce:
            raise SignInError("state belongs to another browser.", code="sign_in_expired")
        identity = fetch_callback_identity(request, state, authorization_code)
        user = User.objects.filter(google_sub=identity.sub).first()
        if user is None:
            raise SignInError("No user has this Google sub.", code="no_account")
    except SignInError as error:
        return redirect_to_failure_page(error, next_path=state.next_path)
    auth.login(request, user)
    return redirect(state.next_path)


def redirect_to_failure_page(error: SignInError, *, next_path: str = "") -> HttpResponse:
    query = urlencode({"error": error.code, "next": next_path})
    return redirect(f"{reverse('sign-in-failed')}?{query}")


@require_GET
def show_sign_in_failure(request: HttpRequest) -> HttpResponse:
    context = {"error": request.GET.get("error"), "next": get_next_path(request, default="")}
    return render(request, "accounts/sign_in_failed.html", context)


@never_cache
@require_GET
def show_admin_sign_in(request: HttpRequest) -> HttpResponse:
    context = {"next": get_next_path(request, default=reverse("admin:index"))}
    return render(request, "accounts/admin_sign_in.html", context)


@never_cache
@require_http_methods(["GET", "POST"])
def handle_account_deletion(request: HttpRequest) -> HttpResponse:
    user = get_viewer(request)
    # The form names its account, as another tab may have switched accounts since it was shown.
    if user and request.POST.get("confirmed_user_id") == str(user.id):
        delete_account(user=user)
        auth.logout(request)
        return redirect("account-deleted")
    context = {"contact_email": settings.CONTACT_EMAIL, "privacy_url": settings.PRIVACY_URL}
    return render(request, "accounts/delete_account.html", context)
