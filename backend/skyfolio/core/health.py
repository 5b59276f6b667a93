from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from skyfolio.core.database import db
from skyfolio.core.redis import get_redis
from skyfolio.core.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class HealthStatus(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthStatus)
def get_liveness() -> HealthStatus:
    """Report that the process is running, without any I/O."""
    return HealthStatus(status="ok")


@blueprint.get("/ready")
@blueprint.output(HealthStatus)
def get_readiness() -> HealthStatus:
    """Report that PostgreSQL and Redis answer."""
    db.session.execute(select(1))
    get_redis().ping()
    return HealthStatus(status="ok")
