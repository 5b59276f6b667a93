from flask.testing import FlaskClient
from sqlalchemy import event

from skyfolio.core.database import db


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context, and so in its own database session.

    The test's pending changes are committed before the request, and its objects are reloaded on
    their next use after it.
    """

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


def get_error(response):
    """Return the status and the error code of `response`, for one comparison."""
    return response.status_code, response.json.get("code")


def count_statements(client, url):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    assert client.get(url).status_code == 200
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
