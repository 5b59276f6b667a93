from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from fsspec.implementations.local import LocalFileSystem

from skyfolio.core.clock import get_current_time
from skyfolio.core.errors import ApiError
from skyfolio.core.mail import VerifiedConnection
from skyfolio.deletion.service import request_deletion
from skyfolio.exports.models import DataExport
from skyfolio.exports.service import create_export
from skyfolio.exports.tasks import send_export, sweep_exports
from tests.support.client import get_error
from tests.support.factories import count_rows, create_profile, list_media_keys
from tests.support.mail import find_download_url, request_export


def test_link_is_sent_to_account_address_in_both_formats(profile, profile_client, outbox):
    url = request_export(profile_client, outbox)

    [message] = outbox
    assert message.recipients == [profile.email]
    assert f'href="{url}"' in message.html


def test_download_is_uncached_attachment(profile_client, client, outbox):
    response = client.get(request_export(profile_client, outbox))

    assert response.headers["Content-Disposition"] == "attachment; filename=skyfolio-export.zip"
    assert response.headers["Cache-Control"] == "no-store"
    assert response.content_length == len(response.data)


def test_account_without_address_gets_409(create_client):
    response = create_client(create_profile(email=None)).post("/me/export")

    assert get_error(response) == (409, "email_required")


def test_requests_are_rate_limited(profile_client, settings):
    settings.rate_limit_exports = "1/day"
    profile_client.post("/me/export")

    assert get_error(profile_client.post("/me/export")) == (429, "rate_limited")


def test_link_with_wrong_signature_returns_404(profile_client, client, outbox):
    unsigned_url = request_export(profile_client, outbox).rpartition(".")[0]

    assert client.get(f"{unsigned_url}.{'A' * 43}").status_code == 404


@pytest.mark.parametrize(("age_hours", "expected_status"), [(167, 200), (169, 404)])
def test_link_expires_after_seven_days(
    profile_client, client, outbox, time_machine, age_hours, expected_status
):
    url = request_export(profile_client, outbox)
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    assert client.get(url).status_code == expected_status


def test_sweep_deletes_expired_archive(profile_client, outbox, time_machine):
    request_export(profile_client, outbox)
    time_machine.move_to(get_current_time() + timedelta(days=8))

    sweep_exports()

    assert (count_rows(DataExport), list_media_keys()) == (0, [])


def test_sweep_delivers_export_whose_message_was_lost(profile, client, outbox):
    create_export(profile.id)

    sweep_exports()

    assert client.get(find_download_url(outbox[0])).status_code == 200


def test_repeated_task_sends_one_message(profile, outbox, time_machine):
    export_id = str(create_export(profile.id).id)
    send_export(export_id)
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    send_export(export_id)

    assert len(outbox) == 1


def test_failed_message_is_retried_with_same_archive(profile, outbox, time_machine):
    export_id = str(create_export(profile.id).id)
    with patch.object(VerifiedConnection, "send", side_effect=OSError), pytest.raises(ApiError):
        send_export(export_id)
    expected_keys = list_media_keys()
    time_machine.move_to(get_current_time() + timedelta(minutes=31))

    sweep_exports()

    assert (len(outbox), list_media_keys()) == (1, expected_keys)


def test_deletion_during_build_leaves_no_file_or_message(profile, outbox, monkeypatch):
    write_archive = Mock(side_effect=lambda profile_id, _file: request_deletion(profile_id))
    monkeypatch.setattr("skyfolio.exports.service.write_archive", write_archive)

    send_export(str(create_export(profile.id).id))

    write_archive.assert_called_once()
    assert (outbox, list_media_keys()) == ([], [])


def test_storage_failure_keeps_download_token_out_of_log(profile_client, client, outbox, caplog):
    url = request_export(profile_client, outbox)

    with patch.object(LocalFileSystem, "size", side_effect=OSError):
        client.get(url)

    assert caplog.records
    assert url.rpartition("/")[2] not in caplog.text
