import pytest

from tests.admin.support import create_curator, create_curator_client


@pytest.fixture
def curator(app):
    return create_curator()


@pytest.fixture
def console(app, curator):
    """A client signed in as `curator`. It adds the CSRF token to a POST, and follows redirects."""
    return create_curator_client(app, curator)
