import uuid

from apiflask import APIBlueprint
from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from skyfolio.admin.audit import AuditAction, record_change
from skyfolio.admin.forms import EmailForm, add_error, render_form_page
from skyfolio.admin.models import Curator
from skyfolio.admin.pagination import fetch_numbered_page
from skyfolio.admin.sessions import get_current_curator, redirect_to_sign_in
from skyfolio.core.database import acquire_advisory_lock, db

blueprint = APIBlueprint("curators", __name__, url_prefix="/curators", enable_openapi=False)


def insert_curator(email: str) -> uuid.UUID | None:
    """Return the new curator's id, or None if `email` already belongs to one."""
    statement = insert(Curator).values(email=email).on_conflict_do_nothing().returning(Curator.id)
    return db.session.scalar(statement)


@blueprint.route("", methods=["GET", "POST"])
def manage_curators() -> ResponseReturnValue:
    form = EmailForm()
    if form.validate_on_submit():
        email = form.email.data
        if curator_id := insert_curator(email):
            record_change(AuditAction.ADD_CURATOR, curator_id, label=email)
            db.session.commit()
            flash(f"{email} can now sign in to this console.", "success")
            return redirect(url_for(".manage_curators"))
        add_error(form.email, "This person is already a curator.")
    page = fetch_numbered_page(select(Curator).order_by(Curator.email))
    return render_form_page("admin/curators.html", form, page=page)


@blueprint.post("/<uuid:curator_id>/remove")
def remove_curator(curator_id: uuid.UUID) -> ResponseReturnValue:
    """At least one curator remains: none can remove themselves, nor two each other."""
    acquire_advisory_lock("remove_curator")
    own_id = get_current_curator().id
    if not db.session.scalar(select(Curator.id).filter_by(id=own_id)):
        return redirect_to_sign_in()
    curator = db.get_or_404(Curator, curator_id)
    if curator.id == own_id:
        flash("You can’t remove yourself. Ask another curator.", "danger")
    else:
        db.session.delete(curator)
        record_change(AuditAction.REMOVE_CURATOR, curator.id, label=curator.email)
        db.session.commit()
        flash(f"{curator.email} is no longer a curator, and is signed out.", "success")
    return redirect(url_for(".manage_curators"))
