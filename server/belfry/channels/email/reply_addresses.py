"""The Reply-To address of a message carries its token: `name+token@domain`."""

from collections.abc import Iterable


def build_reply_address(mailbox_address: str, token: str) -> str:
    return mailbox_address.replace("@", f"+{token}@")


def find_reply_token(mailbox_address: str, recipients: Iterable[str]) -> str | None:
    for recipient in recipients:
        token = recipient.partition("@")[0].rpartition("+")[2]
        if build_reply_address(mailbox_address, token).lower() == recipient.lower():
            return token
    return None
