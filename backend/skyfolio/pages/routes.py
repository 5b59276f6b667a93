"""The public pages, which the app and the app stores link to."""

from flask import Blueprint, Response

from skyfolio.auth.codes import CODE_LIFETIME_MINUTES
from skyfolio.auth.sessions import SESSION_LIFETIME
from skyfolio.exports.service import EXPORT_LIFETIME
from skyfolio.moderation.service import REPORTER_COUNT_TO_HIDE
from skyfolio.pages.rendering import render_page
from skyfolio.social.tasks import REVOCATION_RETRY_PERIOD
from skyfolio.spottings.service import UNPUBLISHED_LIFETIME

blueprint = Blueprint("pages", __name__)


@blueprint.get("/privacy")
def show_privacy() -> Response:
    return render_page(
        "privacy",
        code_lifetime_minutes=CODE_LIFETIME_MINUTES,
        session_lifetime_days=SESSION_LIFETIME.days,
        export_lifetime_days=EXPORT_LIFETIME.days,
        unpublished_lifetime_days=UNPUBLISHED_LIFETIME.days,
        revocation_retry_days=REVOCATION_RETRY_PERIOD.days,
    )


@blueprint.get("/rules")
def show_rules() -> Response:
    return render_page("rules", reporter_count_to_hide=REPORTER_COUNT_TO_HIDE)


@blueprint.get("/support")
def show_support() -> Response:
    return render_page("support", code_lifetime_minutes=CODE_LIFETIME_MINUTES)
