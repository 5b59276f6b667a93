import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.social.apple import AppleProvider
from skyfolio.social.models import TokenRevocation
from skyfolio.social.oidc import ProviderError
from skyfolio.social.providers import get_providers

logger = logging.getLogger(__name__)

REVOCATION_RETRY_PERIOD = timedelta(days=7)


@shared_task
def revoke_provider_tokens() -> None:
    """Revoke the tokens of deleted accounts. A failure is left to the next run."""
    cutoff = get_current_time() - REVOCATION_RETRY_PERIOD
    db.session.execute(delete(TokenRevocation).where(TokenRevocation.created_at < cutoff))
    db.session.commit()
    for provider in get_providers():
        if isinstance(provider, AppleProvider):
            revoke_pending_tokens(provider)


def revoke_pending_tokens(provider: AppleProvider) -> None:
    revocations = db.session.scalars(select(TokenRevocation).filter_by(issuer=provider.issuer))
    for revocation in revocations.all():
        try:
            provider.revoke_token(revocation.refresh_token)
        except ProviderError as error:
            logger.warning("revocation failed for provider_id=%s: %s", provider.id, error)
        else:
            db.session.execute(delete(TokenRevocation).filter_by(id=revocation.id))
            db.session.commit()
