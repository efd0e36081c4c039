import re
from email import message_from_bytes, policy

from tests.support.processes import wait_until


class Mailbox:
    """An aiosmtpd handler that keeps the messages that it accepts."""

    def __init__(self):
        self.messages = []
        self.addresses_to_defer = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.addresses_to_defer & set(envelope.rcpt_tos):
            self.addresses_to_defer -= set(envelope.rcpt_tos)
            return "451 Try again later"
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.messages.append((envelope.rcpt_tos, message))
        return "250 OK"

    def list_messages(self, address):
        return [message for recipients, message in self.messages if recipients == [address]]

    def wait_for_message(self, address):
        return wait_until(lambda: self.list_messages(address))[-1]


def get_text(message):
    return message.get_body().get_content()


def get_code(message):
    return re.search(r"^[A-Z2-9]{8}(?=\r?$)", get_text(message), re.MULTILINE)[0]
