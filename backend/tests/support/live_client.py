"""Clients of a running API server."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from queue import Queue

import requests
import socketio

from tests.support.actions import AGREE, SPOTTING_INPUT
from tests.support.factories import JPEG, create_profile, create_token
from tests.support.processes import WAIT_TIMEOUT_SECONDS


class LiveClient:
    """Signed in as `profile`, or as a new profile. Its requests are safe to use from threads."""

    def __init__(self, server, profile=None):
        self.profile = profile or create_profile()
        self.base_url = server.url
        self.token = create_token(self.profile)

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return requests.request(
            method, self.base_url + path, headers=headers, timeout=WAIT_TIMEOUT_SECONDS, **options
        )

    def put_spotting(self, spotting_id, **overrides):
        return self.request("PUT", f"/spottings/{spotting_id}", json=SPOTTING_INPUT | overrides)

    def post_media(self, spotting_id, image=JPEG):
        files = {"image": image, "thumb": JPEG}
        return self.request("POST", f"/spottings/{spotting_id}/media", files=files)

    def post_vote(self, spotting_id):
        return self.request("POST", f"/spottings/{spotting_id}/votes", json=AGREE)

    def delete_spotting(self, spotting_id):
        return self.request("DELETE", f"/spottings/{spotting_id}")


@contextmanager
def open_socket(server, token):
    """Yield a function that waits for the next event and returns its name and payload."""
    events = Queue()
    client = socketio.Client(reconnection=False, handle_sigint=False)
    for name in ("spotting_decided", "connect_error", "disconnect"):
        client.on(name, lambda payload, name=name: events.put((name, payload)))
    client.on("connect", lambda: events.put(("connect", None)))
    client.connect(server.url, auth={"token": token}, transports=["websocket"], wait=False)
    try:
        yield lambda: events.get(timeout=WAIT_TIMEOUT_SECONDS)
    finally:
        client.shutdown()


def run_simultaneously(functions):
    """Call each function in its own thread, all at the same moment, and return the results."""
    barrier = threading.Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
