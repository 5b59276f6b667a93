"""Six-digit e-mail codes, used by the app, the curator console and the deletion page."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from skyfolio.auth.models import CodePurpose, SignInCode
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.mail import send_mail
from skyfolio.core.rate_limits import enforce_rate_limit, get_client_address
from skyfolio.settings import get_settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5

ACTION_BY_PURPOSE = {
    CodePurpose.SIGN_IN: "sign in to Skyfolio",
    CodePurpose.CONSOLE: "sign in to the Skyfolio curator console",
    CodePurpose.DELETION: "delete your Skyfolio account",
}


def hash_code(email: str, purpose: CodePurpose, code: str) -> str:
    """Use a keyed hash, because a million possible codes are trivial to enumerate otherwise."""
    message = f"{purpose}:{email}:{code}".encode()
    return hmac.new(get_settings().secret_key.encode(), message, "sha256").hexdigest()


def enforce_code_rate_limits(email: str) -> None:
    settings = get_settings()
    enforce_rate_limit("code_per_ip", settings.rate_limit_code_per_ip, get_client_address())
    enforce_rate_limit("code_per_email", settings.rate_limit_code_per_email, email)


def send_code(email: str, purpose: CodePurpose) -> None:
    """Replace the code of the normalized address `email`, commit, and send the new code."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    values = {
        "code_hash": hash_code(email, purpose, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )
    db.session.commit()
    send_mail(
        email,
        f"{code} is your Skyfolio code",
        "code",
        code=code,
        action=ACTION_BY_PURPOSE[purpose],
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )


def consume_code(email: str, purpose: CodePurpose, code: str) -> None:
    """Delete a valid code in the caller's transaction, or commit a failed attempt and raise."""
    limit = get_settings().rate_limit_sign_in_per_ip
    enforce_rate_limit("sign_in_per_ip", limit, get_client_address())
    stored = db.session.get(SignInCode, (email, purpose), with_for_update=True)
    if stored and stored.expires_at > get_current_time():
        if hmac.compare_digest(stored.code_hash, hash_code(email, purpose, code)):
            db.session.delete(stored)
            return
        stored.attempt_count += 1
        if stored.attempt_count >= MAX_CODE_ATTEMPTS:
            db.session.delete(stored)
        db.session.commit()
    raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
