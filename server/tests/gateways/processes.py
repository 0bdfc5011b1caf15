import socket
import subprocess
import time
from contextlib import contextmanager

from tests.channels.helpers import DEPLOY_DIRECTORY

TIMEOUT_SECONDS = 60


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition still false after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)
    return value


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(*command, port=None):
    """Run `command` until the context ends. With `port`, wait until it accepts TCP connections."""
    with subprocess.Popen(command, stdin=subprocess.DEVNULL) as process:
        try:
            if port:
                wait_until(lambda: is_listening(port) or process.poll() is not None)
                assert process.poll() is None, f"{command[0]} exited with status={process.returncode}"
            yield process
        finally:
            process.kill()


def copy_sample_configuration(gateway_name, output_directory, replacements):
    for path in (DEPLOY_DIRECTORY / gateway_name).iterdir():
        text = path.read_text()
        for sample_value, value in replacements.items():
            text = text.replace(sample_value, str(value))
        (output_directory / path.name).write_text(text)
