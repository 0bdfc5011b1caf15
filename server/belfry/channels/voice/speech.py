"""Writes the audio of a call as 8 kHz, 16-bit, mono WAV files, the input format of the G.711 codecs."""

import asyncio
import re
import wave
from asyncio.subprocess import DEVNULL, PIPE
from pathlib import Path

from belfry.channels.sender import FailureReason, SendError
from belfry.channels.voice.script import Prompt
from belfry.channels.voice.settings import SipSettings

SAMPLE_RATE = 8000
SAMPLE_BYTES = 2
WORDS_PER_MINUTE = 150
LEADING_SILENCE_SECONDS = 0.7
# Even with SSML off, eSpeak reads [[...]] as phonemes and control characters as commands.
ESPEAK_SYNTAX_PATTERN = re.compile(r"[\[\]\x00-\x1f]")


def write_silence(path: Path, seconds: int) -> None:
    with wave.open(str(path), "wb") as file:
        file.setparams((1, SAMPLE_BYTES, SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(bytes(SAMPLE_BYTES * SAMPLE_RATE * seconds))


async def write_speech(path: Path, prompt: Prompt, settings: SipSettings) -> None:
    """Synthesise `prompt`. Its text goes to standard input, so it is never parsed as an option."""
    text = ESPEAK_SYNTAX_PATTERN.sub(" ", prompt.text)
    espeak_options = [
        "--stdin",
        "--stdout",
        "-b",
        "1",
        "-s",
        str(WORDS_PER_MINUTE),
        "-v",
        settings.speech_voice,
    ]
    speech = await _run_program(settings.espeak_path, espeak_options, text.encode())

    padding = ["pad", str(LEADING_SILENCE_SECONDS), str(prompt.trailing_silence_seconds)]
    sox_options = ["--guard", "--type", "wav", "-", "--rate", str(SAMPLE_RATE), str(path), *padding]
    await _run_program(settings.sox_path, sox_options, speech)


async def _run_program(program: Path, arguments: list[str], stdin: bytes) -> bytes:
    process = await asyncio.create_subprocess_exec(
        program, *arguments, stdin=PIPE, stdout=PIPE, stderr=DEVNULL
    )
    stdout, _ = await process.communicate(stdin)
    if process.returncode != 0:
        raise SendError(FailureReason.REJECTED, f"{program.name} exited with status={process.returncode}")
    return stdout
