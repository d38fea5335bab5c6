import resource
import sys

from samplecase.limits import MEGABYTE

MAX_ADDRESS_SPACE_BYTES = 2048 * MEGABYTE


def limit_process_resources() -> None:
    """For a subprocess that parses an uploaded file, which can exhaust memory or crash it."""
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS refuses this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_ADDRESS_SPACE_BYTES, MAX_ADDRESS_SPACE_BYTES))
