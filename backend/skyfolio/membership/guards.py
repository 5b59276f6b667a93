from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from skyfolio.auth.guards import get_current_profile, require_profile
from skyfolio.core.errors import ApiError, ErrorCode

P = ParamSpec("P")
R = TypeVar("R")


def require_member(view: Callable[P, R]) -> Callable[P, R]:
    """Admit a signed-in caller whose membership is current."""

    @wraps(view)
    def guarded_view(*args: P.args, **kwargs: P.kwargs) -> R:
        if not get_current_profile().is_member:
            raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED, "the caller has no current membership")
        return view(*args, **kwargs)

    return require_profile(guarded_view)
