from celery import shared_task
from sqlalchemy import delete

from skyfolio.auth.models import AuthSession, SignInCode
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    db.session.commit()
