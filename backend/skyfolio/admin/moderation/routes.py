"""Reports and rulings. A ruling commits, so its audit entry is recorded first."""

import uuid
from typing import Any

from apiflask import APIBlueprint
from flask import abort, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import Row, select

from skyfolio.admin.audit import AuditAction, record_profile_change
from skyfolio.admin.moderation import queries
from skyfolio.admin.pagination import ListPage, fetch_keyset_page, fetch_numbered_page
from skyfolio.admin.queries import SPOTTINGS
from skyfolio.core.database import db
from skyfolio.moderation import rulings
from skyfolio.moderation.models import ContentReport
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import IS_PUBLISHED, Spotting

blueprint = APIBlueprint("moderation", __name__, url_prefix="/reports", enable_openapi=False)


def get_spotting_row_or_404(spotting_id: uuid.UUID) -> Row[*tuple[Any, ...]]:
    statement = SPOTTINGS.where(Spotting.id == spotting_id, IS_PUBLISHED, queries.IS_NOT_DELETED)
    return db.session.execute(statement).first() or abort(404)


def get_profile_or_404(profile_id: uuid.UUID) -> Profile:
    statement = select(Profile).where(Profile.id == profile_id, queries.IS_NOT_DELETED)
    return db.session.scalar(statement) or abort(404)


def fetch_history_page(profile_id: uuid.UUID) -> ListPage:
    statement = queries.REPORTS.where(ContentReport.reported_profile_id == profile_id)
    return fetch_keyset_page(statement, ContentReport.created_at, ContentReport.id)


def record_spotting_ruling(action: AuditAction, spotting_id: uuid.UUID) -> None:
    """Add the audit entry, or abort with 404 if the spotting is not available."""
    row = get_spotting_row_or_404(spotting_id)
    record_profile_change(
        action, row.Spotting.user_id, label=row.type_name, spotting_id=str(spotting_id)
    )


@blueprint.get("")
def list_open_reports() -> str:
    page = fetch_keyset_page(
        queries.REPORTED_SPOTTINGS, ContentReport.created_at, ContentReport.id, ascending=True
    )
    return render_template("admin/moderation/open.html", page=page)


@blueprint.get("/resolved")
def list_resolved_reports() -> str:
    page = fetch_keyset_page(queries.RESOLVED_REPORTS, ContentReport.created_at, ContentReport.id)
    return render_template("admin/moderation/resolved.html", page=page)


@blueprint.get("/banned")
def list_banned_profiles() -> str:
    page = fetch_numbered_page(queries.BANNED_PROFILES)
    return render_template("admin/moderation/banned.html", page=page)


@blueprint.get("/spottings/<uuid:spotting_id>")
def show_spotting(spotting_id: uuid.UUID) -> str:
    row = get_spotting_row_or_404(spotting_id)
    return render_template(
        "admin/moderation/spotting.html",
        spotting=row.Spotting,
        type_name=row.type_name,
        open_reports=db.session.scalars(queries.select_open_reports(spotting_id)).all(),
        page=fetch_history_page(row.Spotting.user_id),
    )


@blueprint.get("/spotters/<uuid:profile_id>")
def show_profile(profile_id: uuid.UUID) -> str:
    return render_template(
        "admin/moderation/profile.html",
        profile=get_profile_or_404(profile_id),
        page=fetch_history_page(profile_id),
    )


@blueprint.post("/spottings/<uuid:spotting_id>/dismiss")
def dismiss_reports(spotting_id: uuid.UUID) -> ResponseReturnValue:
    record_spotting_ruling(AuditAction.DISMISS_REPORTS, spotting_id)
    rulings.dismiss_reports(spotting_id)
    flash("Reports dismissed. The photo stays.", "success")
    return redirect(url_for(".list_open_reports"))


@blueprint.post("/spottings/<uuid:spotting_id>/remove")
def remove_spotting(spotting_id: uuid.UUID) -> ResponseReturnValue:
    record_spotting_ruling(AuditAction.REMOVE_SPOTTING, spotting_id)
    rulings.remove_spotting(spotting_id)
    flash("The spotting is removed.", "success")
    return redirect(url_for(".list_open_reports"))


@blueprint.post("/spotters/<uuid:profile_id>/ban")
def ban_profile(profile_id: uuid.UUID) -> ResponseReturnValue:
    profile = get_profile_or_404(profile_id)
    record_profile_change(AuditAction.BAN_PROFILE, profile_id)
    rulings.ban_profile(profile_id)
    flash(f"{profile.display_name} is banned and signed out.", "success")
    return redirect(url_for(".show_profile", profile_id=profile_id))


@blueprint.post("/spotters/<uuid:profile_id>/unban")
def unban_profile(profile_id: uuid.UUID) -> ResponseReturnValue:
    profile = get_profile_or_404(profile_id)
    record_profile_change(AuditAction.UNBAN_PROFILE, profile_id)
    rulings.unban_profile(profile_id)
    flash(f"{profile.display_name} can sign in again.", "success")
    return redirect(url_for(".show_profile", profile_id=profile_id))
