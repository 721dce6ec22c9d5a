import os
import signal
import subprocess
import time
from contextlib import suppress

from dev.settings import SERVER_DIRECTORY


class Service:
    """A command in its own process group, so that a signal reaches its children too."""

    def __init__(self, command, environment, log_path):
        self.command = list(map(str, command))
        self.environment = environment
        self.log_path = log_path
        self.process = None

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                env=self.environment,
                cwd=SERVER_DIRECTORY,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill(self):
        if self.process and self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def list_child_ids(self):
        output = subprocess.check_output(["ps", "-A", "-o", "ppid=,pid="], text=True)
        processes = (map(int, line.split()) for line in output.splitlines())
        return [child_id for parent_id, child_id in processes if parent_id == self.process.pid]


def wait_until(get_result, timeout=60):
    """Return the first truthy result of `get_result`. A refused connection counts as falsy."""
    deadline = time.monotonic() + timeout
    while time.monotonic() < deadline:
        with suppress(OSError):
            if result := get_result():
                return result
        time.sleep(0.1)
    raise TimeoutError(f"The condition was not met within timeout={timeout} s.")
