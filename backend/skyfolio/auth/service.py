import uuid

from skyfolio.auth.codes import consume_code
from skyfolio.auth.identities import resolve_identity
from skyfolio.auth.models import EMAIL_ISSUER, CodePurpose
from skyfolio.auth.schemas import AuthResult
from skyfolio.auth.sessions import create_session_token, revoke_session
from skyfolio.auth.sockets import close_sockets
from skyfolio.core.database import db
from skyfolio.profiles.models import Profile
from skyfolio.profiles.queries import serialize_profile


def start_session(profile: Profile) -> AuthResult:
    """Finish a sign-in by any method. Commits the session."""
    token = create_session_token(profile)
    db.session.commit()
    return AuthResult(
        token=token, profile=serialize_profile(profile) if profile.is_complete else None
    )


def sign_in_with_code(email: str, code: str) -> AuthResult:
    consume_code(email, CodePurpose.SIGN_IN, code)
    return start_session(resolve_identity(EMAIL_ISSUER, email, verified_email=email).profile)


def end_session(session_id: uuid.UUID) -> None:
    revoke_session(session_id)
    db.session.commit()
    close_sockets([session_id])
