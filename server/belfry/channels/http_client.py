"""The HTTP client of the SMS and WhatsApp senders."""

from collections.abc import Mapping
from http import HTTPStatus

import aiohttp

from belfry.core.protocols.channel_sender import FailureReason, SendError, ThrottledError

CONNECT_TIMEOUT_SECONDS = 3


def create_http_session(max_connections: int, headers: Mapping[str, str]) -> aiohttp.ClientSession:
    return aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(limit=max_connections),
        headers=headers,
        cookie_jar=aiohttp.DummyCookieJar(),
        timeout=aiohttp.ClientTimeout(sock_connect=CONNECT_TIMEOUT_SECONDS),
    )


async def post_request(
    session: aiohttp.ClientSession, url: str, body: bytes, headers: Mapping[str, str] | None = None
) -> tuple[int, bytes]:
    """Return the status and body of the response, or raise `SendError` if none arrives."""
    try:
        async with session.post(url, data=body, headers=headers, allow_redirects=False) as response:
            return response.status, await response.read()
    except (aiohttp.ClientConnectorError, aiohttp.ConnectionTimeoutError) as error:
        raise SendError(FailureReason.GATEWAY_UNAVAILABLE, type(error).__name__) from error
    except aiohttp.ClientError as error:
        # The connection was open, so the gateway may have accepted the request.
        raise SendError(FailureReason.TIMEOUT, type(error).__name__) from error


def build_status_error(gateway_name: str, status: int) -> SendError:
    detail = f"{gateway_name} responded with status={status}"
    if status == HTTPStatus.TOO_MANY_REQUESTS:
        return ThrottledError(detail)
    if status == HTTPStatus.GATEWAY_TIMEOUT:
        return SendError(FailureReason.TIMEOUT, detail)
    if status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return SendError(FailureReason.GATEWAY_UNAVAILABLE, detail)
    return SendError(FailureReason.REJECTED, detail)
