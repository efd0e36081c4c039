"""Child processes on loopback ports, for the tests and the benchmarks."""

import socket
import subprocess
import time
from contextlib import contextmanager

LOOPBACK = "127.0.0.1"


def wait_until(get_value, timeout=60):
    """Poll get_value, and return its first truthy result."""
    deadline = time.monotonic() + timeout
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after timeout={timeout} s.")
        time.sleep(0.02)
    return value


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as server:
        return server.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK, port)) == 0


@contextmanager
def run_process(command, port=None, **options):
    """Run command for the duration of the block, which starts once port accepts connections."""
    with subprocess.Popen(command, **options) as process:
        try:
            if port is not None:
                wait_until(lambda: is_listening(port) or process.poll() is not None)
                assert process.poll() is None, f"{command} exited with code {process.returncode}."
            yield process
        finally:
            process.terminate()


def run_redis(port):
    command = ["redis-server", "--bind", LOOPBACK, "--port", str(port), "--save", ""]
    return run_process(command, port, stdout=subprocess.DEVNULL)
