from collections import defaultdict
from typing import Any

from sqlalchemy import ScalarSelect, Text, cast, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.sql.selectable import NamedFromClause

from skyfolio.core.database import db
from skyfolio.guide import schemas
from skyfolio.guide.models import FormationType, HelperQuestion, ReferencePhoto
from skyfolio.media.signing import Audience, UrlSigner
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import IS_REUSABLE

VISIBLE_PHOTOS = (
    select(ReferencePhoto.__table__, Spotting.display_key)
    .join(Spotting, Spotting.id == ReferencePhoto.spotting_id)
    .join(Spotting.owner)
    .where(IS_REUSABLE)
    .subquery("visible_photos")
)


def select_checksum(rows: NamedFromClause) -> ScalarSelect[Any]:
    row_text = cast(rows.table_valued(), Text)
    rows_text = func.string_agg(row_text, aggregate_order_by(literal(""), rows.c.id))
    return select(func.md5(rows_text)).scalar_subquery()


CHECKSUM_STATEMENT = select(
    select_checksum(FormationType.__table__.alias()),
    select_checksum(HelperQuestion.__table__.alias()),
    select_checksum(VISIBLE_PHOTOS),
)


def get_guide_checksum() -> str:
    """Return a value that changes with any row that `build_guide` reads, in one query."""
    return str(db.session.execute(CHECKSUM_STATEMENT).one())


def group_photos_by_type_id() -> defaultdict[str, list[schemas.ReferencePhoto]]:
    signer = UrlSigner(Audience.REUSE)
    columns = VISIBLE_PHOTOS.c
    statement = select(VISIBLE_PHOTOS).order_by(columns.sort_order, columns.approved_at, columns.id)
    photos_by_type_id = defaultdict(list)
    for row in db.session.execute(statement):
        photos_by_type_id[row.type_id].append(
            schemas.ReferencePhoto(
                id=row.id,
                contributor_name=row.contributor_name,
                country=row.country,
                image_url=signer.create_url(row.image_key),
                display_url=signer.create_url(row.display_key or row.image_key),
                thumb_url=signer.create_url(row.thumb_key),
            )
        )
    return photos_by_type_id


def build_guide() -> schemas.Guide:
    photos_by_type_id = group_photos_by_type_id()
    types = db.session.scalars(select(FormationType).order_by(FormationType.sort_order))
    questions = db.session.scalars(select(HelperQuestion).order_by(HelperQuestion.sort_order))
    return schemas.Guide(
        types=[
            schemas.FormationType(
                **dict(schemas.FormationTypeContent.model_validate(row)),
                reference_photos=photos_by_type_id[row.id],
            )
            for row in types
        ],
        helper_questions=[schemas.HelperQuestion.model_validate(row) for row in questions],
    )
