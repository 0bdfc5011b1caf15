"""Polls the reply mailbox over IMAP. A message is marked as seen only after its effect is committed."""

import logging
import ssl
from email.message import Message
from imaplib import IMAP4

from imap_tools.consts import MailMessageFlags
from imap_tools.errors import ImapToolsError
from imap_tools.mailbox import BaseMailBox, MailBox, MailBoxStartTls, MailBoxUnencrypted
from imap_tools.message import MailMessage
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from belfry.channels.email import parsing
from belfry.channels.email.reply_addresses import find_reply_token
from belfry.channels.email.reply_text import extract_reply_text
from belfry.channels.email.sender import EmailSender
from belfry.channels.email.settings import ImapSettings
from belfry.channels.inbound import InboundHooks, InboundReply
from belfry.channels.sending import queue_answer
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Runtime

logger = logging.getLogger(__name__)

IMAP_TIMEOUT_SECONDS = 15
MAX_MESSAGES_PER_POLL = 200
OUTAGE_ERRORS = (OSError, IMAP4.error, ImapToolsError, OperationalError, PoolTimeoutError, RedisError)


def find_imap_settings(runtime: Runtime) -> ImapSettings | None:
    sender = runtime.channel_senders.get(Channel.EMAIL)
    return sender.imap_settings if isinstance(sender, EmailSender) else None


def read_email_replies(runtime: Runtime) -> None:
    settings = find_imap_settings(runtime)
    if settings is None:
        return
    with _connect_to_mailbox(settings) as mailbox:
        mailbox.login(settings.username, settings.password.get_secret_value())
        for uid in mailbox.uids("UNSEEN")[:MAX_MESSAGES_PER_POLL]:
            try:
                for email in mailbox.fetch(uid_list=uid, mark_seen=False):
                    handle_email(runtime, email, settings.reply_address)
            except OUTAGE_ERRORS:
                raise
            except Exception as error:
                # Anyone can send malformed mail to the mailbox, and it must not block the replies after it.
                logger.warning("e-mail uid=%s is unreadable: %s", uid, type(error).__name__)
            mailbox.flag(uid, MailMessageFlags.SEEN, True)


def handle_email(runtime: Runtime, email: MailMessage, mailbox_address: str) -> None:
    if parsing.is_report(email.obj):
        if parsing.reports_permanent_failure(email.obj):
            _record_bounce(runtime, email.obj, mailbox_address)
        return
    reply = _parse_reply(runtime, email, mailbox_address)
    if answer := runtime.get_hooks(InboundHooks).receive_reply(runtime, reply):
        queue_answer(runtime, answer)


def _record_bounce(runtime: Runtime, report: Message, mailbox_address: str) -> None:
    hooks = runtime.get_hooks(InboundHooks)
    token = find_reply_token(mailbox_address, parsing.list_original_reply_addresses(report))
    with runtime.begin_transaction() as transaction:
        message_id = parsing.find_original_message_id(report)
        if message_id is None and token:
            message_id = hooks.find_message_id(transaction, token)
        if message_id:
            hooks.record_receipt(transaction, message_id, False)


def _parse_reply(runtime: Runtime, email: MailMessage, mailbox_address: str) -> InboundReply:
    token = find_reply_token(mailbox_address, [*email.to, *email.cc])
    # Only the token authenticates a reply: the From and Date headers can hold anything.
    address = None if token else email.from_.lower() or None
    return InboundReply(
        channel=Channel.EMAIL,
        message_id=f"{token or address}:{email.obj.get('Message-ID', email.uid)}",
        address=address,
        is_sender_verified=token is not None,
        sent_at=runtime.clock.now(),
        text=extract_reply_text(email),
        token=token,
        media_kind=parsing.find_attachment_kind(email.obj),
        is_automatic=parsing.is_automatic(email.obj),
    )


def _connect_to_mailbox(settings: ImapSettings) -> BaseMailBox:
    if settings.security == "none":
        return MailBoxUnencrypted(settings.host, settings.port, IMAP_TIMEOUT_SECONDS)
    mailbox_class = MailBox if settings.security == "tls" else MailBoxStartTls
    # imaplib verifies no certificate unless it is given a context.
    ssl_context = ssl.create_default_context()
    return mailbox_class(settings.host, settings.port, IMAP_TIMEOUT_SECONDS, ssl_context=ssl_context)
