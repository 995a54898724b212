"""A local OpenID provider with the three endpoints of Google's that the server uses."""

from http import HTTPStatus
from urllib.parse import urlencode

from django.conf import settings
from django.core import signing
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest, JsonResponse
from django.shortcuts import redirect, render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_http_methods, require_POST

from accounts.models import Role
from accounts.views.consent import get_callback_url
from dev.logins import TEST_LOGINS, get_login, get_or_create_test_user
from dev.openid.id_tokens import build_claims, get_certificates, sign_id_token

AUTHORIZATION_CODE_LIFETIME_SECONDS = 60
SIGNING_SALT = "dev.openid"


@csrf_exempt
@require_http_methods(["GET", "POST"])
def authorize_login(request: HttpRequest) -> HttpResponse:
    redirect_uri = request.GET.get("redirect_uri")
    if redirect_uri != get_callback_url(request):
        return HttpResponseBadRequest("redirect_uri_mismatch")
    if request.method == "GET":
        return render(request, "dev/account_chooser.html", {"logins": TEST_LOGINS})

    result = {"error": "access_denied"}
    if name := request.POST.get("name", "").strip():
        # The admin signs in to existing accounts only, and Google knows nothing of roles.
        if get_login(name).role == Role.MODERATOR:
            get_or_create_test_user(name)
        grant = {"name": name, "nonce": request.GET.get("nonce"), "redirect_uri": redirect_uri}
        result = {"code": signing.dumps(grant, salt=SIGNING_SALT)}
    return redirect(f"{redirect_uri}?{urlencode({**result, 'state': request.GET.get('state')})}")


@csrf_exempt
@require_POST
def issue_id_token(request: HttpRequest) -> JsonResponse:
    credentials = (request.POST.get("client_id"), request.POST.get("client_secret"))
    if credentials != (settings.GOOGLE_CLIENT_ID, settings.GOOGLE_CLIENT_SECRET):
        return JsonResponse({"error": "invalid_client"}, status=HTTPStatus.UNAUTHORIZED)
    code = request.POST.get("code", "")
    try:
        grant = signing.loads(code, salt=SIGNING_SALT, max_age=AUTHORIZATION_CODE_LIFETIME_SECONDS)
    except signing.BadSignature:
        grant = None
    if grant is None or grant["redirect_uri"] != request.POST.get("redirect_uri"):
        return JsonResponse({"error": "invalid_grant"}, status=HTTPStatus.BAD_REQUEST)
    claims = build_claims(get_login(grant["name"]).identity, grant["nonce"])
    return JsonResponse({"id_token": sign_id_token(claims), "token_type": "Bearer"})


@require_GET
def list_certificates(request: HttpRequest) -> JsonResponse:
    return JsonResponse(get_certificates())
