from sqlalchemy import func, select

from skyfolio.core.database import db
from skyfolio.guide.models import FormationType
from skyfolio.profiles import schemas
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import IS_AWAITING_VOTES, IS_CONFIRMED, IS_PUBLISHED
from skyfolio.spottings.queries import IS_OWNED, select_latest_of_type
from skyfolio.votes.stars import count_voter_stars_today

SELECT_TYPE_PROGRESS = select(
    FormationType.id,
    select_latest_of_type(IS_CONFIRMED).label("confirmed_id"),
    select_latest_of_type(IS_AWAITING_VOTES).label("awaiting_id"),
).order_by(FormationType.sort_order)

SELECT_SPOTTING_COUNT = select(func.count()).where(IS_OWNED, IS_PUBLISHED)


def serialize_profile(profile: Profile) -> schemas.Profile:
    parameters = {"profile_id": profile.id}
    types = db.session.execute(SELECT_TYPE_PROGRESS, parameters).all()
    return schemas.Profile(
        id=profile.id,
        display_name=profile.display_name,
        country=profile.country,
        email=profile.email,
        stars=profile.stars,
        is_member=profile.is_member,
        member_number=profile.member_number,
        allows_photo_reuse=profile.allows_photo_reuse,
        collected_type_ids=[row.id for row in types if row.confirmed_id],
        awaiting_type_ids=[row.id for row in types if row.awaiting_id and not row.confirmed_id],
        spotting_count=db.session.execute(SELECT_SPOTTING_COUNT, parameters).scalar_one(),
        voter_stars_today=count_voter_stars_today(profile.id),
        created_at=profile.created_at,
    )
