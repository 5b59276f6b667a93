from typing import Any, ClassVar

from skyfolio.social.oidc import OidcProvider

GOOGLE_ISSUER = "https://accounts.google.com"
GMAIL_DOMAINS = ("@gmail.com", "@googlemail.com")


class GoogleProvider(OidcProvider):
    authorization_parameters: ClassVar[dict[str, str]] = {"prompt": "select_account"}

    @property
    def accepted_issuers(self) -> list[str]:
        """Google sends `iss` with or without the scheme."""
        return [self.issuer, self.issuer.removeprefix("https://")]

    def get_verified_email(self, claims: dict[str, Any]) -> str | None:
        """Trust only addresses that Google hosts; any other may have changed owner since."""
        email = super().get_verified_email(claims)
        is_hosted_by_google = email and (email.endswith(GMAIL_DOMAINS) or claims.get("hd"))
        return email if is_hosted_by_google else None
