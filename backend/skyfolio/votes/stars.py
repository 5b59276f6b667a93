"""The star rules. Every function runs in the caller's transaction.

Lock order, for any code that changes awards: the spotting, then `lock_profiles`, then the awards.
"""

import uuid
from collections.abc import Collection

from sqlalchemy import delete, exists, func, select, update

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.guide.models import FormationType, Rarity
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import IS_CONFIRMED, Spotting
from skyfolio.votes.models import IS_FIRST_OF_TYPE, AwardReason, StarAward

CONFIRMED_SPOTTING_STARS = 1
MATCHING_VOTE_STARS = 1
MAX_VOTER_STARS_PER_DAY = 10
FIRST_OF_TYPE_STARS_BY_RARITY = {Rarity.COMMON: 1, Rarity.UNCOMMON: 2, Rarity.RARE: 4}


def lock_profiles(profile_ids: Collection[uuid.UUID]) -> None:
    """Lock in id order, FOR NO KEY UPDATE: FOR UPDATE would deadlock with foreign key checks."""
    db.session.execute(
        select(Profile.id)
        .where(Profile.id.in_(profile_ids))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )


def recompute_stars(profile_ids: Collection[uuid.UUID]) -> None:
    total = select(func.coalesce(func.sum(StarAward.amount), 0)).filter_by(profile_id=Profile.id)
    db.session.execute(
        update(Profile).where(Profile.id.in_(profile_ids)).values(stars=total.scalar_subquery())
    )


def count_voter_stars_today(profile_id: uuid.UUID) -> int:
    start_of_day = get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    statement = select(func.coalesce(func.sum(StarAward.amount), 0)).where(
        StarAward.profile_id == profile_id,
        StarAward.reason == AwardReason.MATCHING_VOTE,
        StarAward.created_at >= start_of_day,
    )
    return db.session.execute(statement).scalar_one()


def add_award(profile_id: uuid.UUID, spotting: Spotting, reason: AwardReason, amount: int) -> None:
    db.session.add(
        StarAward(
            profile_id=profile_id,
            spotting_id=spotting.id,
            type_id=spotting.type_id,
            reason=reason,
            amount=amount,
        )
    )
    if profile_id == spotting.user_id:
        spotting.stars_awarded += amount


def award_confirmed_spotting(spotting: Spotting) -> None:
    add_award(spotting.user_id, spotting, AwardReason.CONFIRMED_SPOTTING, CONFIRMED_SPOTTING_STARS)


def award_first_of_type(spotting: Spotting) -> bool:
    """Award the bonus unless the owner holds it for this type. Return whether it was awarded."""
    holds_bonus = exists().where(
        StarAward.profile_id == spotting.user_id,
        StarAward.type_id == spotting.type_id,
        IS_FIRST_OF_TYPE,
    )
    if db.session.scalar(select(holds_bonus)):
        return False
    rarity = db.session.get_one(FormationType, spotting.type_id).rarity
    amount = FIRST_OF_TYPE_STARS_BY_RARITY[rarity]
    add_award(spotting.user_id, spotting, AwardReason.FIRST_OF_TYPE, amount)
    return True


def award_matching_vote(voter_id: uuid.UUID, spotting: Spotting) -> int:
    """Award the voter's star unless today's cap is reached. Return the number of stars."""
    if count_voter_stars_today(voter_id) >= MAX_VOTER_STARS_PER_DAY:
        return 0
    add_award(voter_id, spotting, AwardReason.MATCHING_VOTE, MATCHING_VOTE_STARS)
    return MATCHING_VOTE_STARS


def revoke_awards(spotting: Spotting) -> None:
    """Remove the awards of a locked spotting that is being deleted, and pass on its bonus."""
    made_from_spotting = StarAward.spotting_id == spotting.id
    profile_ids = set(db.session.scalars(select(StarAward.profile_id).where(made_from_spotting)))
    if not profile_ids:
        return
    lock_profiles(profile_ids)
    reasons = db.session.scalars(
        delete(StarAward).where(made_from_spotting).returning(StarAward.reason)
    ).all()
    if AwardReason.FIRST_OF_TYPE in reasons and (successor := find_bonus_successor(spotting)):
        award_first_of_type(successor)
    recompute_stars(profile_ids)


def find_bonus_successor(spotting: Spotting) -> Spotting | None:
    """Return the owner's other spotting of the same type that was confirmed first."""
    return db.session.scalar(
        select(Spotting)
        .filter_by(user_id=spotting.user_id, type_id=spotting.type_id)
        .where(IS_CONFIRMED, Spotting.id != spotting.id)
        .order_by(Spotting.decided_at, Spotting.id)
        .limit(1)
        .execution_options(populate_existing=True)
    )
