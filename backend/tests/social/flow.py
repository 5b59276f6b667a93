"""The app's side of a social sign-in."""

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from tests.support.identity_provider import parse_query

APP_REDIRECT_URI = "skyfolio://oauth/callback"
APP_STATE = "app-state"
CODE_VERIFIER = "v" * 43


class SignInFlow:
    def __init__(self, client, provider_id, provider):
        self.client = client
        self.base_path = f"/auth/social/{provider_id}"
        self.provider = provider

    def request_authorization(self, **overrides):
        query = {
            "redirect_uri": APP_REDIRECT_URI,
            "state": APP_STATE,
            "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
            "code_challenge_method": "S256",
        }
        return self.client.get(f"{self.base_path}/authorize", query_string=query | overrides)

    def approve_at_provider(self, **claims):
        return self.provider.approve_request(self.request_authorization().location, **claims)

    def send_callback(self, parameters):
        return self.client.get(f"{self.base_path}/callback", query_string=parameters)

    def get_app_parameters(self, **claims):
        """Return the query with which the browser returns to the app."""
        return parse_query(self.send_callback(self.approve_at_provider(**claims)).location)

    def exchange_code(self, code, code_verifier=CODE_VERIFIER):
        body = {"code": code, "codeVerifier": code_verifier}
        return self.client.post("/auth/social/exchange", json=body)

    def sign_in(self, **claims):
        return self.exchange_code(self.get_app_parameters(**claims)["code"])
