"""Factories that commit rows with valid defaults. Keyword arguments override any column."""

import uuid

from sqlalchemy import func, select

from skyfolio.auth.models import EMAIL_ISSUER, AuthIdentity
from skyfolio.auth.sessions import create_session_token
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import FormationType, ReferencePhoto
from skyfolio.media.storage import create_media_key, get_file_system, write_media_file
from skyfolio.membership.models import SocietyMember
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import Spotting, SpottingState
from tests.support.images import create_image

JPEG = create_image()


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def count_rows(model, **filters):
    return db.session.scalar(select(func.count()).select_from(model).filter_by(**filters))


def list_media_keys():
    return sorted(get_file_system().find(""))


def create_media_file(category, record_id, file_name):
    key = create_media_key(category, record_id, file_name)
    write_media_file(key, JPEG)
    return key


def create_formation_type(type_id, **overrides):
    defaults = {
        "name": type_id.capitalize(),
        "kind": "cloud",
        "rarity": "common",
        "level": "low",
        "shape": "heap",
        "summary": f"Summary of {type_id}.",
        "key_features": ["Flat base"],
        "body_text": f"Description of {type_id}.",
        "sort_order": count_rows(FormationType),
    }
    return save_row(FormationType(id=type_id, **defaults | overrides))


def create_profile(**overrides):
    """Create a complete profile and its e-mail identity."""
    defaults = {
        "email": f"spotter-{uuid.uuid4().hex[:8]}@example.com",
        "display_name": "Ada",
        "country": "GB",
        "rules_accepted_at": get_current_time(),
    }
    profile = Profile(**defaults | overrides)
    if profile.email:
        db.session.add(AuthIdentity(profile=profile, issuer=EMAIL_ISSUER, subject=profile.email))
    return save_row(profile)


def create_member(number="1001", expires_on=None, **overrides):
    save_row(SocietyMember(number=number, expires_on=expires_on))
    return create_profile(member_number=number, member_verified_at=get_current_time(), **overrides)


def create_token(profile):
    token = create_session_token(profile)
    db.session.commit()
    return token


def create_auth_headers(profile):
    return {"Authorization": f"Bearer {create_token(profile)}"}


def create_spotting(owner=None, **overrides):
    """Create a spotting that awaits votes, with its files. Setting `state` awards no stars."""
    values = {
        "id": uuid.uuid4(),
        "user_id": (owner or create_profile()).id,
        "type_id": "cumulus",
        "taken_at": get_current_time(),
        "country": "GB",
        "state": SpottingState.AWAITING_VOTES,
    } | overrides
    if values["state"] != SpottingState.UPLOADING:
        values["image_key"] = create_media_file("spottings", values["id"], "image.jpg")
        values["thumb_key"] = create_media_file("spottings", values["id"], "thumb.jpg")
    return save_row(Spotting(**values))


def create_reference_photo(spotting, **overrides):
    defaults = {
        "type_id": spotting.type_id,
        "spotting_id": spotting.id,
        "contributor_name": spotting.owner.display_name,
        "country": spotting.country,
        "image_key": spotting.image_key,
        "thumb_key": spotting.thumb_key,
    }
    return save_row(ReferencePhoto(**defaults | overrides))


def create_daily_feature(spotting=None, **overrides):
    """Create a draft. Pass `publish_date` or `queue_position` to schedule or queue it."""
    feature = DailyFeature(
        **{
            "id": uuid.uuid4(),
            "photographer_name": "Ada",
            "caption": "A fair-weather **cumulus**.",
            "quote_text": "I wandered lonely as a cloud",
            "quote_source": "William Wordsworth",
        }
        | overrides
    )
    if spotting:
        feature.spotting_id = spotting.id
        feature.image_key, feature.thumb_key = spotting.image_key, spotting.thumb_key
    else:
        feature.image_key = create_media_file("daily", feature.id, "image.jpg")
        feature.thumb_key = create_media_file("daily", feature.id, "thumb.jpg")
    return save_row(feature)
