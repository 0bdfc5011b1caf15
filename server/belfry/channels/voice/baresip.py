"""Runs one baresip process and controls it through its `ctrl_tcp` module, which speaks JSON netstrings."""

import asyncio
import json
import socket
from asyncio.subprocess import DEVNULL, Process
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, closing, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from belfry.channels.voice.script import Prompt
from belfry.channels.voice.settings import SipSettings
from belfry.channels.voice.speech import write_silence, write_speech
from belfry.core.protocols.channel_sender import FailureReason, SendError
from belfry.core.templating import render_template

# baresip exits by itself after this time, so a killed worker leaves no call open.
MAX_PROCESS_SECONDS = 180
EXIT_TIMEOUT_SECONDS = 3
CONNECT_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class CallEvent:
    type: str
    parameter: str = ""


class Softphone:
    def __init__(
        self,
        settings: SipSettings,
        directory: Path,
        reader: asyncio.StreamReader,
        writer: asyncio.StreamWriter,
    ) -> None:
        self._settings = settings
        self._directory = directory
        self._reader = reader
        self._writer = writer

    def dial_number(self, number: str) -> None:
        self._send_command("dial", f"sip:{number}@{self._settings.host}")

    async def play_prompt(self, prompt: Prompt) -> None:
        """Replace the current audio with `prompt`."""
        path = self._directory / f"{uuid4().hex}.wav"
        await write_speech(path, prompt, self._settings)
        self._send_command("ausrc", f"aufile,{path}")

    async def read_event(self) -> CallEvent:
        while True:
            message = json.loads(await self._read_netstring())
            if message.get("event"):
                return CallEvent(message["type"], message.get("param", ""))
            if not message["ok"]:
                return CallEvent("CALL_CLOSED", "baresip refused a command")

    async def _read_netstring(self) -> bytes:
        length = int((await self._reader.readuntil(b":")).removesuffix(b":"))
        return (await self._reader.readexactly(length + 1)).removesuffix(b",")

    def _send_command(self, command: str, parameters: str) -> None:
        payload = json.dumps({"command": command, "params": parameters}).encode()
        self._writer.write(b"%d:%b," % (len(payload), payload))


@asynccontextmanager
async def start_softphone(settings: SipSettings) -> AsyncIterator[Softphone]:
    """Start baresip. Leaving the context ends its call and deletes its files."""
    with TemporaryDirectory(prefix="belfry-call-") as directory_name, _reserve_port() as control_port:
        directory = Path(directory_name)
        _write_configuration(settings, directory, control_port)
        arguments = ["-f", directory_name, "-t", str(MAX_PROCESS_SECONDS)]
        process = await asyncio.create_subprocess_exec(
            settings.baresip_path, *arguments, stdin=DEVNULL, stdout=DEVNULL, stderr=DEVNULL
        )
        try:
            reader, writer = await _connect_to_process(process, control_port)
            with closing(writer):
                yield Softphone(settings, directory, reader, writer)
        finally:
            await _stop_process(process)


@contextmanager
def _reserve_port() -> Iterator[int]:
    """Keep a port bound, so that a concurrent call cannot be given it. SO_REUSEADDR lets baresip listen."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        yield reservation.getsockname()[1]


def _write_configuration(settings: SipSettings, directory: Path, control_port: int) -> None:
    # With early media the audio starts while the phone still rings, so the first source is silence.
    silence_path = directory / "silence.wav"
    write_silence(silence_path, seconds=settings.ring_seconds + 15)
    for name in ("config", "accounts"):
        text = render_template(
            f"channels/voice/templates/{name}",
            settings=settings,
            directory=directory,
            silence_path=silence_path,
            control_port=control_port,
        )
        (directory / name).write_text(f"{text}\n")


async def _connect_to_process(
    process: Process, port: int
) -> tuple[asyncio.StreamReader, asyncio.StreamWriter]:
    while process.returncode is None:
        with suppress(ConnectionError):
            return await asyncio.open_connection("127.0.0.1", port)
        await asyncio.sleep(CONNECT_INTERVAL_SECONDS)
    raise SendError(FailureReason.GATEWAY_UNAVAILABLE, f"baresip exited with status={process.returncode}")


async def _stop_process(process: Process) -> None:
    """On SIGTERM baresip sends BYE or CANCEL, and exits when the trunk has responded."""
    with suppress(ProcessLookupError):
        process.terminate()
    try:
        await asyncio.wait_for(process.wait(), EXIT_TIMEOUT_SECONDS)
    except TimeoutError:
        process.kill()
        await process.wait()
