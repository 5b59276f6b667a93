from skyfolio.moderation.rulings import ban_profile
from tests.support.factories import create_spotting
from tests.support.live_client import LiveClient, open_socket


def test_socket_refuses_invalid_token(cluster):
    with open_socket(cluster.apis[0], "not.a.jwt") as receive_event:
        assert receive_event() == ("connect_error", {"message": "unauthorized"})


def test_owner_and_voter_each_receive_own_stored_outcome(cluster):
    first_api, second_api = cluster.apis
    owner, voter = LiveClient(first_api), LiveClient(second_api)
    spotting = create_spotting(owner.profile, agree_count=4)

    with (
        open_socket(first_api, owner.token) as receive_owner_event,
        open_socket(second_api, voter.token) as receive_voter_event,
    ):
        assert receive_owner_event() == receive_voter_event() == ("connect", None)
        voter.post_vote(spotting.id)
        events = [receive_owner_event(), receive_voter_event()]

    assert events == [
        ("spotting_decided", *client.request("GET", "/outcomes").json()["items"])
        for client in (owner, voter)
    ]


def test_sign_out_closes_socket_on_other_instance(cluster):
    client = LiveClient(cluster.apis[0])

    with open_socket(cluster.apis[1], client.token) as receive_event:
        assert receive_event() == ("connect", None)
        client.request("POST", "/auth/sign-out")

        assert receive_event() == ("disconnect", "server disconnect")


def test_ban_closes_socket(cluster):
    client = LiveClient(cluster.apis[0])

    with open_socket(cluster.apis[0], client.token) as receive_event:
        assert receive_event() == ("connect", None)
        ban_profile(client.profile.id)

        assert receive_event() == ("disconnect", "server disconnect")
