import uuid

import pytest

from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import ReferencePhoto
from skyfolio.outcomes.models import OutcomeNotification
from skyfolio.spottings.models import Spotting
from skyfolio.votes.models import StarAward, Vote
from tests.support.actions import add_vote, create_decided_spotting, upload_spotting
from tests.support.client import get_error
from tests.support.factories import (
    count_rows,
    create_daily_feature,
    create_reference_photo,
    create_spotting,
    list_media_keys,
)
from tests.support.images import create_image


def patch_type(client, spotting, type_id):
    return client.patch(f"/spottings/{spotting.id}", json={"typeId": type_id})


def test_type_change_resets_nothing_else(profile_client, profile):
    spotting = create_spotting(profile, note="Over the bay")
    [before] = profile_client.get("/spottings").json["items"]

    after = patch_type(profile_client, spotting, "stratus").json

    assert after == before | {"typeId": "stratus", "updatedAt": after["updatedAt"]}


def test_first_vote_locks_type(profile_client, profile):
    spotting = create_spotting(profile)
    add_vote(spotting)

    assert get_error(patch_type(profile_client, spotting, "stratus")) == (409, "type_locked")


def test_replayed_type_change_succeeds_after_a_vote(profile_client, profile):
    spotting = create_spotting(profile)
    patch_type(profile_client, spotting, "stratus")
    add_vote(spotting)

    assert patch_type(profile_client, spotting, "stratus").status_code == 200


def test_change_to_unknown_type_is_refused(profile_client, profile):
    response = patch_type(profile_client, create_spotting(profile), "nimbus-2000")

    assert get_error(response) == (400, "unknown_type")


@pytest.mark.parametrize(
    "model", [Spotting, Vote, StarAward, OutcomeNotification, ReferencePhoto, DailyFeature]
)
def test_deletion_removes_dependent_rows(profile_client, profile, model):
    spotting = create_decided_spotting(profile)
    create_reference_photo(spotting)
    create_daily_feature(spotting)
    assert count_rows(model) > 0

    profile_client.delete(f"/spottings/{spotting.id}")

    assert count_rows(model) == 0


def test_deletion_removes_files_including_rendition(profile_client):
    spotting_id = upload_spotting(profile_client, create_image((2000, 1500))).json["id"]
    assert len(list_media_keys()) == 3

    profile_client.delete(f"/spottings/{spotting_id}")

    assert list_media_keys() == []


def test_deleting_missing_spotting_succeeds(profile_client):
    assert profile_client.delete(f"/spottings/{uuid.uuid4()}").status_code == 204
