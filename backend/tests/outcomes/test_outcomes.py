from skyfolio.moderation.rulings import ban_profile
from tests.support.actions import create_decided_spotting, list_ids
from tests.support.factories import create_profile


def list_outcomes(client, query=""):
    return client.get(f"/outcomes?{query}").json["items"]


def test_owner_outcome_reports_stars_and_new_type(profile_client, profile):
    spotting = create_decided_spotting(profile, type_id="fluctus")

    [outcome] = list_outcomes(profile_client)

    expected = {
        "spottingId": str(spotting.id),
        "role": "owner",
        "state": "confirmed",
        "verdict": None,
        "starsAwarded": 5,
        "isFirstOfType": True,
        "isRead": False,
    }
    assert outcome.items() >= expected.items()


def test_voter_outcome_reports_own_verdict(profile_client, profile):
    create_decided_spotting(verdicts=["agree"] + ["disagree"] * 4, first_voter=profile)

    [outcome] = list_outcomes(profile_client)

    expected = {"role": "voter", "state": "disputed", "verdict": "agree", "starsAwarded": 0}
    assert outcome.items() >= expected.items()
    assert profile_client.get(outcome["thumbUrl"]).status_code == 200


def test_outcomes_filter_by_role(profile_client, profile):
    create_decided_spotting(profile)
    create_decided_spotting(first_voter=profile)

    assert [outcome["role"] for outcome in list_outcomes(profile_client, "role=voter")] == ["voter"]


def test_read_outcome_leaves_unread_list(profile_client, profile):
    create_decided_spotting(profile)
    create_decided_spotting(profile)
    read_id, unread_id = list_ids(profile_client, "/outcomes")

    profile_client.post("/outcomes/read", json={"ids": [read_id]})

    assert list_ids(profile_client, "/outcomes?unread=true") == [unread_id]


def test_other_user_cannot_mark_outcome_read(profile_client, profile, create_client):
    create_decided_spotting(profile)
    outcome_ids = list_ids(profile_client, "/outcomes")

    create_client(create_profile()).post("/outcomes/read", json={"ids": outcome_ids})

    assert list_ids(profile_client, "/outcomes?unread=true") == outcome_ids


def test_voter_gets_no_thumbnail_of_banned_owner(profile_client, profile):
    ban_profile(create_decided_spotting(first_voter=profile).user_id)

    assert list_outcomes(profile_client)[0]["thumbUrl"] is None
