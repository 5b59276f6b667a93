from apiflask import APIBlueprint
from flask import render_template
from sqlalchemy import select

from skyfolio.admin.models import AuditLogEntry
from skyfolio.admin.pagination import fetch_keyset_page

blueprint = APIBlueprint("activity", __name__, url_prefix="/activity", enable_openapi=False)


@blueprint.get("")
def list_entries() -> str:
    page = fetch_keyset_page(select(AuditLogEntry), AuditLogEntry.created_at, AuditLogEntry.id)
    return render_template("admin/activity.html", page=page)
