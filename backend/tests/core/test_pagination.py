from contextlib import suppress
from datetime import UTC

from hypothesis import example, given
from hypothesis import strategies as st
from itsdangerous import base64_encode

from skyfolio.core.errors import ApiError
from skyfolio.core.pagination import decode_cursor, encode_cursor


@given(st.datetimes(timezones=st.just(UTC)), st.uuids())
def test_cursor_round_trips(time, row_id):
    assert decode_cursor(encode_cursor(time, row_id)) == (time, row_id)


@given(st.text() | st.binary().map(lambda content: base64_encode(content).decode()))
@example(base64_encode(f"0001-01-01T00:00:00+14:00 {'0' * 32}").decode())
def test_arbitrary_cursor_is_refused_or_decoded_to_utc(cursor):
    with suppress(ApiError):
        time, _ = decode_cursor(cursor)
        assert time.tzinfo is UTC
