import gc
from collections.abc import Iterator
from contextlib import contextmanager

DEFAULT_THRESHOLDS = gc.get_threshold()
BULK_THRESHOLD = 5_000_000


@contextmanager
def defer_garbage_collection() -> Iterator[None]:
    """Makes cycle collection rare while a bulk operation builds objects that all stay alive.

    At the default threshold, rescanning them takes a quarter of a large import's Python time.
    As a decorator, it lets the function's objects be freed before the next collection.
    """
    is_outermost = gc.get_threshold() == DEFAULT_THRESHOLDS
    if is_outermost:
        gc.set_threshold(BULK_THRESHOLD)
    try:
        yield
    finally:
        if is_outermost:
            gc.set_threshold(*DEFAULT_THRESHOLDS)
