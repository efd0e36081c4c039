from threading import Thread

import pytest
import uvicorn
from aiosmtpd.controller import Controller

from tests.support.deployment import build_url, create_deployment
from tests.support.device import Device
from tests.support.factories import build_record_set
from tests.support.mailbox import Mailbox
from tests.support.processes import LOOPBACK, find_free_port, wait_until


@pytest.fixture(scope="session", autouse=True)
def deployment():
    """One database for all tests. Each test works in companies of its own."""
    with create_deployment() as deployment, pytest.MonkeyPatch.context() as patch:
        for name, value in deployment.settings.items():
            patch.setenv(name, value)
        yield deployment


@pytest.fixture(scope="session")
def api_url(deployment):
    """The API runs in this process, so that a test can observe its queries."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config("mitreline.main:app", port=port, log_level="warning"))
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    yield build_url(port)
    server.should_exit = True
    thread.join()


@pytest.fixture(scope="session")
def worker(deployment):
    with deployment.run_worker():
        yield


@pytest.fixture(scope="session")
def mailbox(deployment, worker):
    mailbox = Mailbox()
    server = Controller(mailbox, LOOPBACK, int(deployment.settings["SMTP_PORT"]), ready_timeout=30)
    server.start()
    yield mailbox
    server.stop()


@pytest.fixture
def guest(api_url):
    with Device(api_url) as device:
        yield device


@pytest.fixture
def admin(api_url):
    with Device(api_url) as device:
        yield device.create_company()


@pytest.fixture
def other_admin(api_url):
    """The admin of another company."""
    with Device(api_url) as device:
        yield device.create_company("Other company")


@pytest.fixture
def surveyor(admin):
    return admin.add_member("surveyor", display_name="Sara")


@pytest.fixture
def operator(admin):
    return admin.add_member("workshop", display_name="Walter")


@pytest.fixture
def records(admin):
    """One stored record of each type, by type."""
    records = build_record_set()
    admin.save_records(*records.values())
    return records
