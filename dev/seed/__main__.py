"""Brings the development database up to date: its schema, the guide and the sample data."""

import flask_migrate

from dev.seed.accounts import seed_accounts
from dev.seed.context import open_app_context
from dev.seed.daily import seed_daily_features
from dev.seed.spottings import seed_spottings
from skyfolio.guide.content_files import read_guide_content
from skyfolio.guide.loader import load_guide_content

with open_app_context():
    flask_migrate.upgrade()
    load_guide_content(read_guide_content())
    seed_spottings(seed_accounts())
    seed_daily_features()
