"""A strict OpenID Connect provider, served in process by `responses` in place of the network."""

import json
import secrets
import time
from base64 import b64encode
from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey

ISSUER = "https://provider.test"
CLIENT_ID = "skyfolio-client"
CLIENT_SECRET = "client-secret"
SIGNING_KEY = RSAKey.generate_key(2048, {"kid": "signing-key"})
APPLE_CLIENT_KEY = ECKey.generate_key("P-256")


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class FakeProvider:
    """Refuses a wrong client secret, redirect URI or PKCE verifier, and a reused code."""

    def __init__(self, http):
        self.signing_key = SIGNING_KEY
        self.revoked_tokens = []
        self.grant_by_code = {}
        metadata = {
            "issuer": ISSUER,
            "authorization_endpoint": f"{ISSUER}/authorize",
            "token_endpoint": f"{ISSUER}/token",
            "revocation_endpoint": f"{ISSUER}/revoke",
            "jwks_uri": f"{ISSUER}/keys",
        }
        http.get(f"{ISSUER}/.well-known/openid-configuration", json=metadata)
        http.get(f"{ISSUER}/keys", json=KeySet([SIGNING_KEY]).as_dict(private=False))
        http.add_callback("POST", f"{ISSUER}/token", self.handle_token_request)
        http.add_callback("POST", f"{ISSUER}/revoke", self.handle_revocation_request)

    def approve_request(self, authorization_url, **claim_overrides):
        """Return the callback's parameters. An override of None omits that claim."""
        query = parse_query(authorization_url)
        assert (query["client_id"], query["response_type"]) == (CLIENT_ID, "code")
        claims = {
            "iss": ISSUER,
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
            "nonce": query["nonce"],
            "email": "ada@example.com",
            "email_verified": True,
        } | claim_overrides
        code = secrets.token_urlsafe()
        self.grant_by_code[code] = (query, {k: v for k, v in claims.items() if v is not None})
        return {"code": code, "state": query["state"]}

    def is_client_authenticated(self, request, form):
        credentials = b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
        return request.headers.get("Authorization") == f"Basic {credentials}"

    def is_code_verifier_valid(self, query, form):
        return query["code_challenge"] == create_s256_code_challenge(form["code_verifier"])

    def handle_token_request(self, request):
        form = dict(parse_qsl(request.body))
        if not self.is_client_authenticated(request, form):
            return 401, {}, json.dumps({"error": "invalid_client"})
        query, claims = self.grant_by_code.pop(form["code"], (None, None))
        if not (
            query
            and form["redirect_uri"] == query["redirect_uri"]
            and self.is_code_verifier_valid(query, form)
        ):
            return 400, {}, json.dumps({"error": "invalid_grant"})
        token = {
            "token_type": "Bearer",
            "access_token": "access-token",
            "refresh_token": "refresh-token",
            "id_token": jwt.encode(
                {"alg": "RS256", "kid": "signing-key"}, claims, self.signing_key
            ),
        }
        return 200, {}, json.dumps(token)

    def handle_revocation_request(self, request):
        form = dict(parse_qsl(request.body))
        if not self.is_client_authenticated(request, form):
            return 401, {}, json.dumps({"error": "invalid_client"})
        self.revoked_tokens.append(form["token"])
        return 200, {}, ""


class FakeAppleProvider(FakeProvider):
    """Requires a current ES256 client secret in the request body, and uses no PKCE."""

    def is_client_authenticated(self, request, form):
        secret = jwt.decode(form["client_secret"], APPLE_CLIENT_KEY, algorithms=["ES256"])
        claims = secret.claims
        return (
            (secret.header["kid"], claims["iss"], claims["aud"]) == ("KEY", "TEAM", ISSUER)
            and claims["sub"] == form["client_id"] == CLIENT_ID
            and claims["iat"] <= time.time() < claims["exp"]
        )

    def is_code_verifier_valid(self, query, form):
        return "code_verifier" not in form
