from datetime import UTC, datetime

import pytest

from tests.support.actions import create_decided_spotting
from tests.support.factories import create_profile


@pytest.mark.parametrize(
    ("type_id", "expected_stars"), [("cumulus", 2), ("lenticularis", 3), ("fluctus", 5)]
)
def test_first_confirmation_earns_one_star_and_rarity_bonus(profile, type_id, expected_stars):
    spotting = create_decided_spotting(profile, type_id=type_id)

    assert profile.stars == spotting.stars_awarded == expected_stars


def test_second_confirmation_of_type_earns_no_bonus(profile):
    create_decided_spotting(profile)

    assert create_decided_spotting(profile).stars_awarded == 1


def test_disputed_spotting_earns_owner_nothing(profile):
    create_decided_spotting(profile, verdicts=["disagree"] * 5)

    assert profile.stars == 0


@pytest.mark.parametrize(
    ("own_verdict", "majority_verdict", "expected_stars"),
    [
        ("agree", "agree", 1),
        ("disagree", "disagree", 1),
        ("agree", "disagree", 0),
        ("disagree", "agree", 0),
    ],
)
def test_voter_earns_star_for_matching_verdict(
    profile, own_verdict, majority_verdict, expected_stars
):
    create_decided_spotting(verdicts=[own_verdict] + [majority_verdict] * 4, first_voter=profile)

    assert profile.stars == expected_stars


def test_voter_cap_is_ten_stars_per_utc_day(profile, create_client, time_machine):
    time_machine.move_to(datetime(2024, 6, 1, 23, 59, tzinfo=UTC), tick=False)
    for _ in range(11):
        create_decided_spotting(first_voter=profile)
    time_machine.move_to(datetime(2024, 6, 2, tzinfo=UTC), tick=False)
    create_decided_spotting(first_voter=profile)

    body = create_client(profile).get("/me").json

    assert (body["stars"], body["voterStarsToday"]) == (11, 1)


def test_deletion_subtracts_stars_of_owner_and_voters(profile_client, profile):
    voter = create_profile()
    spotting = create_decided_spotting(profile, first_voter=voter)

    profile_client.delete(f"/spottings/{spotting.id}")

    assert (profile.stars, voter.stars) == (0, 0)


def test_deletion_passes_bonus_to_earliest_remaining_confirmation(profile_client, profile):
    first, second, third = (create_decided_spotting(profile, type_id="fluctus") for _ in range(3))

    profile_client.delete(f"/spottings/{first.id}")

    assert (second.stars_awarded, third.stars_awarded, profile.stars) == (5, 1, 6)


def test_history_explains_each_award(profile_client, profile):
    create_decided_spotting(profile, type_id="fluctus")
    create_decided_spotting(first_voter=profile)

    items = profile_client.get("/me/stars").json["items"]

    assert sorted((item["reason"], item["amount"], item["typeId"]) for item in items) == [
        ("confirmed_spotting", 1, "fluctus"),
        ("first_of_type", 4, "fluctus"),
        ("matching_vote", 1, "cumulus"),
    ]
