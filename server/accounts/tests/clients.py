from datetime import timedelta

from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

# Tests move the clock by weeks in either direction, and the token has to stay valid.
TOKEN_LIFETIME = timedelta(days=50 * 365)


def create_access_token(user):
    token = AccessToken.for_user(user)
    token.set_exp(lifetime=TOKEN_LIFETIME)
    del token["iat"]
    return str(token)


def create_client(user):
    """An API client that sends a real access token, which costs one query a request."""
    return APIClient(headers={"Authorization": f"Bearer {create_access_token(user)}"})
