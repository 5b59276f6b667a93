"""The editor of one feature.

Content and publication are separate forms, so that saving text never undoes a date that the queue
assigned in the meantime.
"""

import uuid
from datetime import date

from apiflask import APIBlueprint
from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from skyfolio.admin.audit import AuditAction, record_change
from skyfolio.admin.daily.forms import UNAVAILABLE_SPOTTING_MESSAGE, FeatureForm, ScheduleForm
from skyfolio.admin.daily.publishing import publish_on_date, publish_through_queue
from skyfolio.admin.daily.queries import (
    build_member_condition,
    get_earliest_publish_date,
    is_feature_visible,
)
from skyfolio.admin.formatting import format_date
from skyfolio.admin.forms import add_error
from skyfolio.admin.pagination import fetch_keyset_page
from skyfolio.admin.queries import SPOTTINGS, list_types_with_photos
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.core.errors import ApiError
from skyfolio.daily import service
from skyfolio.daily.models import DailyFeature
from skyfolio.daily.scheduling import SCHEDULE_LOCK_NAME
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import IS_REUSABLE

blueprint = APIBlueprint("editor", __name__, url_prefix="/daily", enable_openapi=False)


def get_requested_date() -> date | None:
    """Return the calendar day from which a new feature was started, unless it has passed."""
    requested_date = request.args.get("date", type=date.fromisoformat)
    is_usable = requested_date and requested_date >= get_earliest_publish_date()
    return requested_date if is_usable else None


def render_editor(
    form: FeatureForm, schedule_form: ScheduleForm | None = None
) -> ResponseReturnValue:
    schedule_form = schedule_form or ScheduleForm(formdata=None, obj=form.feature)
    html = render_template(
        "admin/daily/editor.html",
        form=form,
        schedule_form=schedule_form,
        feature=form.feature,
        spotting=form.lock_spotting(),
        is_withheld=form.feature and not is_feature_visible(form.feature),
        requested_date=get_requested_date(),
        today=get_current_time().date(),
    )
    return html, 422 if form.errors or schedule_form.errors else 200


def redirect_to_editor(feature: DailyFeature) -> ResponseReturnValue:
    return redirect(url_for(".edit_feature", feature_id=feature.id))


def preselect_spotting(form: FeatureForm) -> None:
    form.spotting_id.data = request.args.get("spotting_id")
    if spotting := form.lock_spotting():
        form.photographer_name.data = spotting.owner.display_name


def save_feature(form: FeatureForm) -> DailyFeature | None:
    """Validate and commit `form`. Return None if it has errors."""
    if not form.validate():
        return None
    feature, text = form.feature, form.get_text()
    try:
        if feature:
            service.update_feature(feature, text, form.new_photo, form.new_artwork)
        else:
            assert form.new_photo is not None
            feature = service.create_feature(text, form.new_photo, form.new_artwork)
    except ApiError:
        db.session.rollback()
        add_error(form.photo, "The images couldn’t be stored. Try again in a minute.")
        return None
    if form.removes_artwork.data and not form.new_artwork:
        service.remove_artwork(feature)
    # Staging an artwork has committed, which released the lock that validation took.
    if isinstance(form.new_photo, Spotting) and not form.lock_spotting():
        db.session.rollback()
        add_error(form.photo, UNAVAILABLE_SPOTTING_MESSAGE)
        return None
    action = AuditAction.EDIT_FEATURE if form.feature else AuditAction.CREATE_FEATURE
    record_change(action, feature.id, label=text.quote_source)
    db.session.commit()
    return feature


@blueprint.route("/new", methods=["GET", "POST"])
def create_feature() -> ResponseReturnValue:
    form = FeatureForm(None)
    if not form.is_submitted():
        preselect_spotting(form)
    elif feature := save_feature(form):
        destination = request.form.get("destination")
        if destination == "queue":
            publish_through_queue(feature)
        elif destination == "date":
            requested_date = get_requested_date()
            if not (requested_date and publish_on_date(feature, requested_date)):
                flash("Saved as a draft, because that day is no longer free.", "warning")
        else:
            flash("Saved as a draft. Members can’t see it yet.", "success")
        return redirect_to_editor(feature)
    return render_editor(form)


@blueprint.route("/<uuid:feature_id>", methods=["GET", "POST"])
def edit_feature(feature_id: uuid.UUID) -> ResponseReturnValue:
    form = FeatureForm(db.get_or_404(DailyFeature, feature_id))
    if not form.is_submitted():
        preselect_spotting(form)
    elif feature := save_feature(form):
        flash("Your changes are saved.", "success")
        return redirect_to_editor(feature)
    return render_editor(form)


@blueprint.post("/preview")
def render_preview() -> str:
    return render_template("admin/daily/preview_text.html", form=FeatureForm(None))


@blueprint.get("/spottings")
def choose_spotting() -> str:
    statement = SPOTTINGS.where(IS_REUSABLE, build_member_condition())
    if type_id := request.args.get("type_id"):
        statement = statement.where(Spotting.type_id == type_id)
    return render_template(
        "admin/daily/spottings.html",
        page=fetch_keyset_page(statement, Spotting.created_at, Spotting.id),
        type_rows=list_types_with_photos(),
        feature_id=request.args.get("feature_id", type=uuid.UUID),
        requested_date=get_requested_date(),
    )


def lock_feature(feature_id: uuid.UUID) -> DailyFeature:
    acquire_advisory_lock(SCHEDULE_LOCK_NAME)
    return db.get_or_404(DailyFeature, feature_id)


@blueprint.post("/<uuid:feature_id>/schedule")
def schedule_feature(feature_id: uuid.UUID) -> ResponseReturnValue:
    feature = lock_feature(feature_id)
    form = ScheduleForm()
    if form.validate() and form.publish_date.data:
        if publish_on_date(feature, form.publish_date.data):
            return redirect_to_editor(feature)
        add_error(form.publish_date, "This day already has a feature. Move that one first.")
    return render_editor(FeatureForm(feature, formdata=None), form)


@blueprint.post("/<uuid:feature_id>/queue")
def queue_feature(feature_id: uuid.UUID) -> ResponseReturnValue:
    feature = lock_feature(feature_id)
    publish_through_queue(feature)
    return redirect_to_editor(feature)


@blueprint.post("/<uuid:feature_id>/unpublish")
def unpublish_feature(feature_id: uuid.UUID) -> ResponseReturnValue:
    feature = lock_feature(feature_id)
    label = format_date(feature.publish_date) if feature.publish_date else None
    feature.publish_date = feature.queue_position = None
    record_change(AuditAction.UNPUBLISH_FEATURE, feature.id, label=label)
    db.session.commit()
    flash("The feature is a draft again. Members can’t see it.", "success")
    return redirect_to_editor(feature)


@blueprint.post("/<uuid:feature_id>/delete")
def delete_feature(feature_id: uuid.UUID) -> ResponseReturnValue:
    feature = lock_feature(feature_id)
    service.delete_feature(feature)
    record_change(AuditAction.DELETE_FEATURE, feature.id, label=feature.quote_source)
    db.session.commit()
    flash("The feature is deleted.", "success")
    return redirect(url_for("admin.schedule.show_calendar"))
