"""Conditions that hold for the stored data after any sequence of operations."""

from sqlalchemy import func, select

from skyfolio.core.database import db
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import Spotting
from skyfolio.votes.models import StarAward, Vote
from tests.support.factories import list_media_keys


def sum_awards(*conditions):
    return select(func.coalesce(func.sum(StarAward.amount), 0)).where(*conditions).scalar_subquery()


def assert_stars_equal_awards():
    profile_total = sum_awards(StarAward.profile_id == Profile.id)
    spotting_total = sum_awards(
        StarAward.spotting_id == Spotting.id, StarAward.profile_id == Spotting.user_id
    )
    assert db.session.scalars(select(Profile.id).where(Profile.stars != profile_total)).all() == []
    mismatched_spottings = select(Spotting.id).where(Spotting.stars_awarded != spotting_total)
    assert db.session.scalars(mismatched_spottings).all() == []


def assert_tallies_equal_votes():
    vote_count = select(func.count()).where(Vote.spotting_id == Spotting.id).scalar_subquery()
    is_mismatched = Spotting.agree_count + Spotting.disagree_count != vote_count
    assert db.session.scalars(select(Spotting.id).where(is_mismatched)).all() == []


def assert_files_equal_references():
    db.session.expire_all()
    spottings = db.session.scalars(select(Spotting))
    assert list_media_keys() == sorted(key for row in spottings for key in row.media_keys)
