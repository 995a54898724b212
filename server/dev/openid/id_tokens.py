import secrets
import time
from typing import Any

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from google.auth import crypt, jwt

from accounts.google import GoogleIdentity

ID_TOKEN_LIFETIME_SECONDS = 3600

# Generated for each process, so the repository holds no private key.
KEY_ID = secrets.token_hex(8)
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_certificates() -> dict[str, str]:
    public_key_pem = PRIVATE_KEY.public_key().public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    return {KEY_ID: public_key_pem.decode()}


def build_claims(identity: GoogleIdentity, nonce: str) -> dict[str, Any]:
    issued_at = int(time.time())
    return {
        "iss": settings.GOOGLE_ISSUERS[0],
        "aud": settings.GOOGLE_CLIENT_ID,
        "iat": issued_at,
        "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
        "nonce": nonce,
        "sub": identity.sub,
        "email": identity.email,
        "email_verified": True,
        "given_name": identity.given_name,
    }


def sign_id_token(claims: dict[str, Any]) -> str:
    id_token: bytes = jwt.encode(crypt.RSASigner(PRIVATE_KEY, KEY_ID), claims)
    return id_token.decode()
