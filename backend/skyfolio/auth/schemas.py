from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from skyfolio.core.schemas import InputSchema, Schema
from skyfolio.profiles.schemas import Profile

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the trimmed, lower-case ASCII form of `email`. Raises `ValueError` if invalid."""
    result = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    return str(result.ascii_email).lower()


EmailAddress = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(InputSchema):
    email: EmailAddress


class CodeVerification(InputSchema):
    email: EmailAddress
    code: str = Field(max_length=32)


class AuthResult(Schema):
    token: str
    profile: Profile | None
