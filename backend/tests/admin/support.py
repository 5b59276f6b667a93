import io
import re
from datetime import timedelta

import openpyxl
from sqlalchemy import select

from skyfolio.admin.models import AuditLogEntry, Curator, CuratorSession
from skyfolio.admin.sessions import SESSION_ID_KEY
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.moderation.models import ContentReport
from tests.support.factories import create_profile, create_spotting, save_row


def get_input_value(response, name):
    return re.search(rf'name="{name}"[^>]* value="([^"]*)"', response.text)[1]


class ConsoleClient:
    def __init__(self, client):
        self.client = client
        self.csrf_token = get_input_value(self.get("/admin/"), "csrf_token")

    def get(self, url):
        return self.client.get(url, follow_redirects=True)

    def post(self, url, **fields):
        data = {"csrf_token": self.csrf_token} | fields
        return self.client.post(url, data=data, follow_redirects=True)


def create_curator(email="curator@example.com"):
    return save_row(Curator(email=email))


def create_curator_client(app, curator):
    expires_at = get_current_time() + timedelta(days=1)
    session_id = save_row(CuratorSession(curator_id=curator.id, expires_at=expires_at)).id
    client = app.test_client()
    with client.session_transaction() as session:
        session[SESSION_ID_KEY] = session_id
    return ConsoleClient(client)


def create_reusable_spotting(owner=None, **overrides):
    owner = owner or create_profile(allows_photo_reuse=True)
    return create_spotting(owner, state="confirmed", agree_count=5, **overrides)


def create_report(spotting, **overrides):
    defaults = {
        "spotting_id": spotting.id,
        "reporter_id": create_profile().id,
        "reported_profile_id": spotting.user_id,
        "subject": "photo",
        "reason": "spam",
    }
    return save_row(ContentReport(**defaults | overrides))


def create_upload(content, file_name="upload"):
    return io.BytesIO(content), file_name


def create_workbook(**rows_by_sheet_title):
    workbook = openpyxl.Workbook(write_only=True)
    for title, rows in rows_by_sheet_title.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def list_audit_actions():
    return db.session.scalars(select(AuditLogEntry.action).order_by(AuditLogEntry.created_at)).all()
