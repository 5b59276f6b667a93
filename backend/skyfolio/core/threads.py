from collections.abc import Callable
from functools import cache
from typing import ParamSpec, TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPoolExecutor

P = ParamSpec("P")
R = TypeVar("R")

NATIVE_THREAD_COUNT = 2


@cache
def get_executor() -> ThreadPoolExecutor:
    return ThreadPoolExecutor(NATIVE_THREAD_COUNT)


def run_in_native_thread(function: Callable[P, R], *args: P.args, **kwargs: P.kwargs) -> R:
    """Call `function` without stalling a gevent worker's other requests.

    Under gevent it runs on a native thread, which has no application context.
    """
    if not monkey.is_module_patched("socket"):
        return function(*args, **kwargs)

    def call_function() -> R | Exception:
        # gevent prints every exception that leaves a pool thread, validation errors included.
        try:
            return function(*args, **kwargs)
        except Exception as error:
            return error

    result: R | Exception = get_executor().submit(call_function).result()
    if isinstance(result, Exception):
        raise result
    return result
