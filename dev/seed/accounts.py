"""Sample accounts. Each signs in as `<name>@example.com` with a code from the local inbox."""

from datetime import timedelta

import time_machine
from sqlalchemy.dialects.postgresql import insert

from skyfolio.admin.models import Curator
from skyfolio.auth.identities import resolve_identity
from skyfolio.auth.models import EMAIL_ISSUER
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.membership.models import SocietyMember
from skyfolio.profiles.models import Profile
from skyfolio.profiles.schemas import ProfileInput
from skyfolio.profiles.service import update_profile

CURATOR_EMAIL = "curator@example.com"
LINKED_MEMBER_NUMBER = "1001"
UNLINKED_MEMBER_NUMBERS = ["1002", "1003", "1004", "1005"]
ACCOUNT_AGE = timedelta(days=220)

DISPLAY_NAME_AND_COUNTRY_BY_ACCOUNT = {
    "spotter": ("Dara Nolan", "IE"),
    "member": ("Elin Pryce", "GB"),
    "newcomer": ("Sam Okafor", "CA"),
    "voter1": ("Maya Lindqvist", "SE"),
    "voter2": ("Tomás Rivera", "CL"),
    "voter3": ("Aiko Tanaka", "JP"),
    "voter4": ("Kwame Mensah", "GH"),
    "voter5": ("Isla Murray", "NZ"),
    "voter6": ("Noor Haddad", "JO"),
}


def seed_profile(account: str) -> Profile:
    email = f"{account}@example.com"
    profile = resolve_identity(EMAIL_ISSUER, email, email).profile
    if not profile.is_complete:
        display_name, country = DISPLAY_NAME_AND_COUNTRY_BY_ACCOUNT[account]
        values = ProfileInput(
            display_name=display_name, country=country, allows_photo_reuse=account != "newcomer"
        )
        if account == "member":
            profile.member_number = LINKED_MEMBER_NUMBER
            profile.member_verified_at = get_current_time()
        update_profile(profile, values)
    return profile


def seed_accounts() -> dict[str, Profile]:
    """Create the curator, the society's list and the profiles. Return the profiles by account."""
    db.session.execute(insert(Curator).values(email=CURATOR_EMAIL).on_conflict_do_nothing())
    db.session.execute(
        insert(SocietyMember).on_conflict_do_nothing(),
        [{"number": number} for number in [LINKED_MEMBER_NUMBER, *UNLINKED_MEMBER_NUMBERS]],
    )
    with time_machine.travel(get_current_time() - ACCOUNT_AGE):
        profiles = {name: seed_profile(name) for name in DISPLAY_NAME_AND_COUNTRY_BY_ACCOUNT}
    db.session.commit()
    return profiles
