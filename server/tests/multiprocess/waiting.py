import time

# Only a failing test waits this long.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def wait_until(condition, description):
    """Calls `condition` until its result is truthy, and returns that result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise AssertionError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
