"""Steps that tests share: API calls through a test client, and votes through the services."""

import io
import uuid

from skyfolio.core.database import db
from skyfolio.votes.schemas import VoteInput
from skyfolio.votes.service import cast_vote
from tests.support.factories import JPEG, create_profile, create_spotting

SPOTTING_INPUT = {"typeId": "cumulus", "takenAt": "2024-06-01T14:30:00+01:00", "country": "GB"}
AGREE = {"verdict": "agree", "typeId": "cumulus"}


def put_spotting(client, spotting_id=None, **overrides):
    return client.put(f"/spottings/{spotting_id or uuid.uuid4()}", json=SPOTTING_INPUT | overrides)


def post_media(client, spotting_id, image=JPEG, thumb=JPEG):
    files = {"image": (io.BytesIO(image), "image.jpg"), "thumb": (io.BytesIO(thumb), "thumb.jpg")}
    return client.post(f"/spottings/{spotting_id}/media", data=files)


def upload_spotting(client, image=JPEG, thumb=JPEG):
    return post_media(client, put_spotting(client).json["id"], image, thumb)


def post_vote(client, spotting_id, **overrides):
    return client.post(f"/spottings/{spotting_id}/votes", json=AGREE | overrides)


def post_report(client, spotting_id, **overrides):
    body = {"subject": "photo", "reason": "not_sky"} | overrides
    return client.post(f"/spottings/{spotting_id}/reports", json=body)


def list_ids(client, url):
    return [uuid.UUID(item["id"]) for item in client.get(url).json["items"]]


def add_vote(spotting, verdict="agree", voter=None, suggested_type_id=None):
    """Cast a vote, by a new profile unless `voter` is given. The fifth one decides inline."""
    values = VoteInput(
        verdict=verdict, type_id=spotting.type_id, suggested_type_id=suggested_type_id
    )
    cast_vote((voter or create_profile()).id, spotting.id, values)
    db.session.expire_all()


def create_decided_spotting(owner=None, verdicts=("agree",) * 5, first_voter=None, **overrides):
    """Create a spotting and decide it by real votes, so that its stars and outcomes exist."""
    spotting = create_spotting(owner, **overrides)
    for index, verdict in enumerate(verdicts):
        add_vote(spotting, verdict, voter=first_voter if index == 0 else None)
    return spotting
