"""Adds the sample data that is missing from the development database."""

from dev.seed.accounts import seed_accounts
from dev.seed.context import open_app_context
from dev.seed.daily import seed_daily_features
from dev.seed.spottings import seed_spottings

with open_app_context():
    seed_spottings(seed_accounts())
    seed_daily_features()
