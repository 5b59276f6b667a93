"""Functions that the templates call. The console shows all dates and times in UTC."""

from datetime import date, datetime, timedelta

import pycountry
from markdown_it import MarkdownIt
from markupsafe import Markup

from skyfolio.core.clock import get_current_time
from skyfolio.media.signing import Audience, create_signed_url

# The app's options: raw HTML stays text, and images are not loaded.
MARKDOWN_PARSER = MarkdownIt("js-default", {"typographer": True}).disable("image")
AGE_UNITS = {"day": timedelta(days=1), "hour": timedelta(hours=1), "minute": timedelta(minutes=1)}


def render_markdown(text: str) -> Markup:
    return Markup(MARKDOWN_PARSER.render(text))


def create_image_url(key: str) -> str:
    return create_signed_url(key, Audience.PRIVATE)


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_time(value: datetime) -> str:
    return f"{format_date(value)}, {value:%H:%M} UTC"


def format_age(value: datetime) -> str:
    age = get_current_time() - value
    for name, duration in AGE_UNITS.items():
        if age >= duration:
            return f"{format_count(age // duration, name)} ago"
    return "just now"


def get_country_name(code: str) -> str:
    country = pycountry.countries.get(alpha_2=code)
    return str(getattr(country, "common_name", country.name)) if country else code
