import subprocess
import time
from contextlib import contextmanager, suppress

from dev.settings import SERVER_DIRECTORY


@contextmanager
def run_process(command, environment=None):
    process = subprocess.Popen(list(map(str, command)), env=environment, cwd=SERVER_DIRECTORY)
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


def wait_until(get_result, timeout=60):
    """Return the first truthy result of `get_result`. A refused connection counts as falsy."""
    deadline = time.monotonic() + timeout
    while time.monotonic() < deadline:
        with suppress(OSError):
            if result := get_result():
                return result
        time.sleep(0.1)
    raise TimeoutError(f"The condition was not met within timeout={timeout} s.")
