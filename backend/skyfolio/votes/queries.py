"""The feed of spottings to judge, and the history of stars."""

import uuid

from sqlalchemy import (
    ColumnElement,
    Exists,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    literal_column,
    select,
)

from skyfolio.core.pagination import PageQuery, fetch_page
from skyfolio.media.signing import UrlSigner
from skyfolio.moderation.models import ContentReport, ProfileBlock
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import (
    HAS_ALL_VOTES,
    IS_AWAITING_VOTES,
    IS_PUBLICLY_VISIBLE,
    Spotting,
)
from skyfolio.votes.models import StarAward, Vote
from skyfolio.votes.schemas import FeedItemPage, FeedQuery, StarAwardPage

VIEWER_ID = bindparam("viewer_id", type_=Uuid)


def build_lookup(*conditions: ColumnElement[bool]) -> Exists:
    """Return an EXISTS that PostgreSQL evaluates with one index lookup for each outer row.

    Without OFFSET 0 it plans a join, which can read every vote that an active user ever cast.
    """
    return select(1).where(*conditions).offset(literal_column("0")).exists()


def build_visibility_condition(viewer_id: SQLColumnExpression[uuid.UUID]) -> ColumnElement[bool]:
    """Whether a user other than the owner may see a spotting. Requires a join to its owner."""
    report, block = ContentReport, ProfileBlock
    return and_(
        IS_PUBLICLY_VISIBLE,
        ~build_lookup(report.spotting_id == Spotting.id, report.reporter_id == viewer_id),
        # `Profile.id` defers these to the join, after the conditions on the spotting have passed.
        ~build_lookup(block.blocker_id == viewer_id, block.blocked_id == Profile.id),
        ~build_lookup(block.blocker_id == Profile.id, block.blocked_id == viewer_id),
    )


IS_VISIBLE_TO_VIEWER = build_visibility_condition(VIEWER_ID)
HAS_VIEWER_VOTE = build_lookup(Vote.spotting_id == Spotting.id, Vote.voter_id == VIEWER_ID)

SELECT_FEED = (
    select(
        Spotting.id,
        Spotting.type_id,
        Spotting.country,
        Spotting.note,
        Spotting.created_at,
        Spotting.image_key,
        Spotting.display_key,
        Spotting.thumb_key,
        Spotting.user_id,
        Profile.display_name,
    )
    .join(Spotting.owner)
    .where(
        IS_AWAITING_VOTES,
        ~HAS_ALL_VOTES,
        Spotting.user_id != VIEWER_ID,
        IS_VISIBLE_TO_VIEWER,
        ~HAS_VIEWER_VOTE,
    )
)


def list_feed(viewer_id: uuid.UUID, query: FeedQuery) -> FeedItemPage:
    page = fetch_page(
        SELECT_FEED,
        Spotting.created_at,
        Spotting.id,
        query,
        ascending=query.order == "oldest",
        parameters={"viewer_id": viewer_id},
    )
    signer = UrlSigner()
    items = page.to_dicts()
    for item in items:
        item["spotter"] = {"id": item["user_id"], "display_name": item["display_name"]}
        item["image_url"] = signer.create_url(item["image_key"])
        item["display_url"] = signer.create_url(item["display_key"] or item["thumb_key"])
        item["thumb_url"] = signer.create_url(item["thumb_key"])
    return FeedItemPage.model_validate({"items": items, "next_cursor": page.next_cursor})


def list_star_awards(profile_id: uuid.UUID, query: PageQuery) -> StarAwardPage:
    statement = select(
        StarAward.id,
        StarAward.reason,
        StarAward.amount,
        StarAward.type_id,
        StarAward.spotting_id,
        StarAward.created_at,
    ).filter_by(profile_id=profile_id)
    page = fetch_page(statement, StarAward.created_at, StarAward.id, query)
    return StarAwardPage.model_validate({"items": page.to_dicts(), "next_cursor": page.next_cursor})
