"""Replays `spottings.csv` through the backend's services, each row at its own time in the past."""

import csv
import uuid
from datetime import datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

import time_machine
from pydantic import BaseModel
from sqlalchemy import update

from dev.seed.images import encode_photo, restore_photo
from dev.seed.places import PLACES
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.guide.models import ReferencePhoto
from skyfolio.outcomes.models import OutcomeNotification
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import REQUIRED_VOTE_COUNT, Spotting
from skyfolio.spottings.schemas import SpottingInput
from skyfolio.spottings.service import save_spotting
from skyfolio.spottings.uploads import publish_spotting, store_display_rendition
from skyfolio.votes.models import Verdict
from skyfolio.votes.schemas import VoteInput
from skyfolio.votes.service import cast_vote

SAMPLES_PATH = Path(__file__).with_name("spottings.csv")
VOTER_ACCOUNTS = [f"voter{number}" for number in range(1, 7)]


class Sample(BaseModel):
    account: str
    type_id: str
    days_ago: int
    local_time: time
    place: str
    # One letter a vote: A agrees, and D disagrees and suggests `suggested_type_id`.
    votes: str = ""
    suggested_type_id: str | None = None
    is_reference: bool = False
    note: str | None = None

    def get_taken_at(self) -> datetime:
        time_zone = ZoneInfo(PLACES[self.place].time_zone)
        day = get_current_time().astimezone(time_zone).date() - timedelta(days=self.days_ago)
        return datetime.combine(day, self.local_time, time_zone)

    def list_voter_accounts(self) -> list[str]:
        """The spotter and the member judge only decided samples, which keeps their feeds full."""
        is_decided = len(self.votes) == REQUIRED_VOTE_COUNT
        accounts = ["spotter", "member", *VOTER_ACCOUNTS] if is_decided else VOTER_ACCOUNTS
        return [account for account in accounts if account != self.account][: len(self.votes)]


def read_samples() -> list[Sample]:
    with SAMPLES_PATH.open(encoding="utf-8", newline="") as file:
        rows = [{key: text for key, text in row.items() if text} for row in csv.DictReader(file)]
    return [Sample.model_validate(row) for row in rows]


def upload_sample(sample: Sample, owner: Profile, spotting_id: uuid.UUID, at: datetime) -> None:
    place = PLACES[sample.place]
    values = SpottingInput(
        type_id=sample.type_id,
        taken_at=at,
        country=place.country,
        lat=place.lat,
        lon=place.lon,
        note=sample.note,
    )
    save_spotting(owner.id, spotting_id, values)
    publish_spotting(owner.id, spotting_id, *encode_photo(sample.type_id))
    store_display_rendition(spotting_id)


def cast_sample_votes(sample: Sample, spotting_id: uuid.UUID, profiles: dict[str, Profile]) -> None:
    for account, letter in zip(sample.list_voter_accounts(), sample.votes, strict=True):
        values = VoteInput(
            type_id=sample.type_id,
            verdict=Verdict.AGREE if letter == "A" else Verdict.DISAGREE,
            suggested_type_id=None if letter == "A" else sample.suggested_type_id,
        )
        cast_vote(profiles[account].id, spotting_id, values)
    db.session.execute(
        update(OutcomeNotification)
        .filter_by(spotting_id=spotting_id)
        .values(read_at=get_current_time())
    )


def add_reference_photo(spotting: Spotting) -> None:
    db.session.add(
        ReferencePhoto(
            type_id=spotting.type_id,
            spotting_id=spotting.id,
            contributor_name=spotting.owner.display_name,
            country=spotting.country,
            image_key=spotting.image_key,
            thumb_key=spotting.thumb_key,
        )
    )


def seed_spottings(profiles: dict[str, Profile]) -> None:
    for sample in read_samples():
        owner = profiles[sample.account]
        spotting_id = uuid.uuid5(owner.id, f"{sample.type_id}/{sample.days_ago}")
        spotting = db.session.get(Spotting, spotting_id)
        if spotting and spotting.image_key and spotting.thumb_key:
            restore_photo(sample.type_id, spotting.image_key, spotting.thumb_key)
            continue
        taken_at = sample.get_taken_at()
        # A timestamp, because travelling to an aware datetime also changes the process's time zone.
        with time_machine.travel(taken_at.timestamp()):
            upload_sample(sample, owner, spotting_id, taken_at)
            cast_sample_votes(sample, spotting_id, profiles)
            if sample.is_reference and owner.allows_photo_reuse:
                add_reference_photo(db.session.get_one(Spotting, spotting_id))
            db.session.commit()
