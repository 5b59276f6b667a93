import pycountry

from skyfolio.core.errors import ApiError, ErrorCode

# XK (Kosovo) is user-assigned rather than part of ISO 3166-1, but CLDR and boundary data use it.
COUNTRY_CODES = frozenset({country.alpha_2 for country in pycountry.countries} | {"XK"})


def validate_country(country: str) -> None:
    if country not in COUNTRY_CODES:
        raise ApiError(
            ErrorCode.UNKNOWN_COUNTRY,
            f"country={country!r} is not an upper-case ISO 3166-1 alpha-2 code",
        )
