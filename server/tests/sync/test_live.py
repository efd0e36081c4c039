import json

import pytest
from websockets import ConnectionClosed

from mitreline.sync import live_router
from tests.support.deployment import build_url
from tests.support.device import PASSWORD, Device, receive_signal
from tests.support.factories import build_client
from tests.support.mailbox import get_code
from tests.support.processes import find_free_port


def receive_close_code(socket):
    """Return the close code, which must arrive before any further signal."""
    with pytest.raises(ConnectionClosed) as closure:
        receive_signal(socket)
    return closure.value.rcvd.code


def test_push_signals_other_member(admin, operator):
    with operator.watch_changes() as socket:
        admin.save_records(build_client())

        assert receive_signal(socket) == {"type": "changed"}


def test_upload_signals_other_member(admin, operator, records):
    with operator.watch_changes() as socket:
        admin.upload_file(records["opening"]["id"])

        assert receive_signal(socket) == {"type": "changed"}


def test_signal_crosses_api_processes(admin, deployment):
    port = find_free_port()
    with deployment.run_api(port), admin.watch_changes() as socket:
        Device(build_url(port)).log_in(admin.member["email"]).save_records(build_client())

        assert receive_signal(socket) == {"type": "changed"}


def test_push_does_not_signal_other_company(admin, other_admin):
    with other_admin.watch_changes() as other_socket, admin.watch_changes() as socket:
        admin.save_records(build_client())
        receive_signal(socket)
        other_admin.delete_company()

        assert receive_close_code(other_socket) == 4401


def test_removal_closes_socket(admin, surveyor):
    with surveyor.watch_changes() as socket:
        admin.delete(f"/members/{surveyor.member['user_id']}")

        assert receive_close_code(socket) == 4401


def test_password_change_closes_socket_of_other_device(admin, guest):
    body = {"current_password": PASSWORD, "new_password": "new password"}

    with guest.log_in(admin.member["email"]).watch_changes() as socket:
        admin.post("/account/password", json=body)

        assert receive_close_code(socket) == 4401


def test_password_reset_closes_socket(admin, guest, mailbox):
    email = admin.member["email"]
    guest.post("/auth/password-reset", json={"email": email})
    code = get_code(mailbox.wait_for_message(email))

    with admin.watch_changes() as socket:
        body = {"email": email, "code": code, "new_password": "new password"}
        guest.post("/auth/password-reset/confirm", json=body)

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["text", b"bytes", "[]", json.dumps({"access_token": "x"})])
def test_first_message_without_valid_token_closes_socket(guest, message):
    with guest.open_socket() as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_socket_that_never_authenticates_is_closed(guest, monkeypatch):
    monkeypatch.setattr(live_router, "_AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with guest.open_socket() as socket:
        assert receive_close_code(socket) == 4401
