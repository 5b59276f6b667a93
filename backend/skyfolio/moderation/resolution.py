from sqlalchemy import ColumnElement, update

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.moderation.models import ContentReport, ReportResolution


def resolve_open_reports(condition: ColumnElement[bool], resolution: ReportResolution) -> None:
    db.session.execute(
        update(ContentReport)
        .where(condition, ContentReport.resolved_at.is_(None))
        .values(resolution=resolution, resolved_at=get_current_time())
    )
