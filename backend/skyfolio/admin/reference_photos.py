import uuid
from collections.abc import Sequence

from apiflask import APIBlueprint
from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import exists, select

from skyfolio.admin.audit import AuditAction, record_change
from skyfolio.admin.ordering import move_item
from skyfolio.admin.pagination import fetch_keyset_page
from skyfolio.admin.queries import (
    SPOTTINGS,
    get_search_text,
    list_types_with_photos,
    lock_reusable_spotting,
)
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.guide.models import FormationType, ReferencePhoto
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import IS_REUSABLE

blueprint = APIBlueprint(
    "reference_photos", __name__, url_prefix="/reference-photos", enable_openapi=False
)

# Every photo adds to the guide that each phone downloads.
MAX_PHOTOS_PER_TYPE = 12
IS_APPROVED = exists().where(ReferencePhoto.spotting_id == Spotting.id)


def list_photos(type_id: str) -> Sequence[ReferencePhoto]:
    return db.session.scalars(
        select(ReferencePhoto)
        .filter_by(type_id=type_id)
        .order_by(ReferencePhoto.sort_order, ReferencePhoto.approved_at, ReferencePhoto.id)
    ).all()


def lock_gallery(type_id: str) -> tuple[FormationType, Sequence[ReferencePhoto]]:
    acquire_advisory_lock(f"reference_photos:{type_id}")
    return db.get_or_404(FormationType, type_id), list_photos(type_id)


def get_photo_or_404(photos: Sequence[ReferencePhoto], photo_id: uuid.UUID) -> ReferencePhoto:
    return next((photo for photo in photos if photo.id == photo_id), None) or abort(404)


def redirect_to_gallery(type_id: str) -> ResponseReturnValue:
    return redirect(url_for(".show_gallery", type_id=type_id, cursor=request.args.get("cursor")))


@blueprint.get("")
def list_types() -> str:
    rows = list_types_with_photos(get_search_text())
    if request.args.get("filter") == "missing":
        rows = [row for row in rows if not row.thumb_keys]
    return render_template("admin/reference_photos/types.html", rows=rows)


@blueprint.get("/<type_id>")
def show_gallery(type_id: str) -> str:
    candidates = SPOTTINGS.where(Spotting.type_id == type_id, IS_REUSABLE, ~IS_APPROVED)
    return render_template(
        "admin/reference_photos/gallery.html",
        formation_type=db.get_or_404(FormationType, type_id),
        photos=list_photos(type_id),
        max_photo_count=MAX_PHOTOS_PER_TYPE,
        page=fetch_keyset_page(candidates, Spotting.created_at, Spotting.id),
    )


@blueprint.post("/<type_id>/approve/<uuid:spotting_id>")
def approve_photo(type_id: str, spotting_id: uuid.UUID) -> ResponseReturnValue:
    formation_type, photos = lock_gallery(type_id)
    spotting = lock_reusable_spotting(spotting_id, Spotting.type_id == type_id)
    if spotting is None:
        flash("That photo is no longer available. Its owner may have withdrawn it.", "danger")
    elif any(photo.spotting_id == spotting_id for photo in photos):
        flash("That photo is already in the guide.", "warning")
    elif len(photos) >= MAX_PHOTOS_PER_TYPE:
        flash(f"A type has at most {MAX_PHOTOS_PER_TYPE} photos. Remove one first.", "danger")
    else:
        db.session.add(
            ReferencePhoto(
                type_id=type_id,
                spotting_id=spotting.id,
                contributor_name=spotting.owner.display_name,
                country=spotting.country,
                image_key=spotting.image_key,
                thumb_key=spotting.thumb_key,
                sort_order=photos[-1].sort_order + 1 if photos else 0,
            )
        )
        record_change(AuditAction.APPROVE_REFERENCE_PHOTO, spotting.id, label=formation_type.name)
        db.session.commit()
        flash("The photo is now in the guide.", "success")
    return redirect_to_gallery(type_id)


@blueprint.post("/<type_id>/<uuid:photo_id>/move/<any(earlier, later):direction>")
def move_photo(type_id: str, photo_id: uuid.UUID, direction: str) -> ResponseReturnValue:
    formation_type, photos = lock_gallery(type_id)
    photo = get_photo_or_404(photos, photo_id)
    for index, moved_photo in enumerate(move_item(photos, photo, direction)):
        moved_photo.sort_order = index
    record_change(AuditAction.REORDER_REFERENCE_PHOTOS, type_id, label=formation_type.name)
    db.session.commit()
    flash(f"The photo is now number {photo.sort_order + 1}.", "success")
    return redirect_to_gallery(type_id)


@blueprint.post("/<type_id>/<uuid:photo_id>/remove")
def remove_photo(type_id: str, photo_id: uuid.UUID) -> ResponseReturnValue:
    formation_type, photos = lock_gallery(type_id)
    photo = get_photo_or_404(photos, photo_id)
    db.session.delete(photo)
    record_change(AuditAction.REMOVE_REFERENCE_PHOTO, photo.spotting_id, label=formation_type.name)
    db.session.commit()
    flash("The photo is no longer in the guide.", "success")
    return redirect_to_gallery(type_id)
