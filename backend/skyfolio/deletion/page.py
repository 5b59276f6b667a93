"""The web page that deletes an account without the app, after an e-mailed code."""

import logging

from flask import Blueprint, Response

from skyfolio.auth.codes import CODE_LIFETIME_MINUTES, enforce_code_rate_limits, send_code
from skyfolio.auth.models import CodePurpose
from skyfolio.core.error_handlers import UNAVAILABLE_SERVICE_ERRORS
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.deletion.forms import ConfirmationForm, EmailForm
from skyfolio.deletion.service import request_deletion_with_code
from skyfolio.pages.rendering import render_page

logger = logging.getLogger(__name__)

blueprint = Blueprint("deletion_page", __name__, url_prefix="/delete-account")


def render_code_page(form: ConfirmationForm) -> Response:
    return render_page("deletion_code", form=form, code_lifetime_minutes=CODE_LIFETIME_MINUTES)


@blueprint.get("/confirm")
@blueprint.get("")
def show_email_form() -> Response:
    return render_page("deletion_email", form=EmailForm())


@blueprint.post("")
def send_deletion_code() -> tuple[Response, int]:
    """Known and unknown addresses get the same reply."""
    form = EmailForm()
    if not form.validate():
        return render_page("deletion_email", form=form), 400
    email = form.data["email"]
    enforce_code_rate_limits(email)
    send_code(email, CodePurpose.DELETION)
    return render_code_page(ConfirmationForm()), 200


@blueprint.post("/confirm")
def confirm_deletion() -> tuple[Response, int]:
    form = ConfirmationForm()
    if not form.validate():
        return render_code_page(form), 400
    try:
        had_account = request_deletion_with_code(form.data["email"], form.data["code"])
    except ApiError as error:
        if error.code != ErrorCode.INVALID_CODE:
            raise
        form.code.errors = ["Code not valid"]
        return render_code_page(form), 400
    template_name = "deletion_complete" if had_account else "deletion_no_account"
    return render_page(template_name, email=form.email.data), 200


@blueprint.errorhandler(ApiError)
def show_api_error(error: ApiError) -> tuple[Response, int, dict[str, str]]:
    page = render_page("deletion_failed", is_rate_limited=error.code == ErrorCode.RATE_LIMITED)
    return page, error.status_code, error.headers


def show_unavailable_service(error: Exception) -> tuple[Response, int]:
    logger.error("backing service is unavailable", exc_info=error)
    return render_page("deletion_failed", is_rate_limited=False), 503


for error_class in UNAVAILABLE_SERVICE_ERRORS:
    blueprint.register_error_handler(error_class, show_unavailable_service)
