"""Sign-in by e-mailed code. A curator's address and any other address get the same pages."""

from apiflask import APIBlueprint
from flask import flash, g, redirect, session, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from wtforms import StringField

from skyfolio.admin.forms import (
    ConsoleForm,
    EmailForm,
    add_error,
    create_text_field,
    render_form_page,
)
from skyfolio.admin.models import Curator
from skyfolio.admin.sessions import RETURN_PATH_KEY, end_curator_session, start_curator_session
from skyfolio.auth.codes import (
    CODE_LIFETIME_MINUTES,
    consume_code,
    enforce_code_rate_limits,
    send_code,
)
from skyfolio.auth.models import CodePurpose
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode

blueprint = APIBlueprint("sign_in", __name__, enable_openapi=False)

PENDING_EMAIL_KEY = "pending_curator_email"
MAX_CODE_LENGTH = 32
MESSAGE_BY_ERROR_CODE = {
    ErrorCode.INVALID_CODE: "Code not valid. Check it, or ask for a new one.",
    ErrorCode.RATE_LIMITED: "Too many attempts. Try again in an hour.",
    ErrorCode.SERVICE_UNAVAILABLE: "We couldn’t send the e-mail. Try again in a minute.",
}


class CodeForm(ConsoleForm):
    code = create_text_field(
        StringField, "Six-digit code", MAX_CODE_LENGTH, required_message="Enter the code."
    )


def find_curator(email: str) -> Curator | None:
    return db.session.scalar(select(Curator).filter_by(email=email))


@blueprint.route("/sign-in", methods=["GET", "POST"])
def request_code() -> ResponseReturnValue:
    if g.curator:
        return redirect(url_for("admin.overview.show_overview"))
    form = EmailForm(email=session.get(PENDING_EMAIL_KEY))
    if form.validate_on_submit():
        try:
            enforce_code_rate_limits(form.email.data)
            if find_curator(form.email.data):
                send_code(form.email.data, CodePurpose.CONSOLE)
        except ApiError as error:
            add_error(form.email, MESSAGE_BY_ERROR_CODE[error.code])
        else:
            session[PENDING_EMAIL_KEY] = form.email.data
            return redirect(url_for(".verify_code"))
    return render_form_page("admin/sign_in/email.html", form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
def verify_code() -> ResponseReturnValue:
    email = session.get(PENDING_EMAIL_KEY)
    if email is None:
        return redirect(url_for(".request_code"))
    form = CodeForm()
    if form.validate_on_submit():
        try:
            curator = authenticate_curator(email, "".join(form.code.data.split()))
        except ApiError as error:
            add_error(form.code, MESSAGE_BY_ERROR_CODE[error.code])
        else:
            return_path = session.get(RETURN_PATH_KEY, url_for("admin.overview.show_overview"))
            start_curator_session(curator)
            return redirect(return_path)
    return render_form_page(
        "admin/sign_in/code.html", form, email=email, lifetime_minutes=CODE_LIFETIME_MINUTES
    )


def authenticate_curator(email: str, code: str) -> Curator:
    consume_code(email, CodePurpose.CONSOLE, code)
    curator = find_curator(email)
    if curator is None:
        raise ApiError(ErrorCode.INVALID_CODE, "the curator was removed after the code was sent")
    return curator


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_curator_session()
    flash("You are signed out.", "success")
    return redirect(url_for(".request_code"))
