"""Writes the audio of a call as 8 kHz, 16-bit, mono WAV files, the input format of the G.711 codecs."""

import asyncio
import re
import unicodedata
import wave
from asyncio.subprocess import DEVNULL, PIPE
from itertools import groupby
from pathlib import Path

from belfry.channels.voice.script import Prompt
from belfry.channels.voice.settings import SipSettings
from belfry.core.protocols.channel_sender import FailureReason, SendError

SAMPLE_RATE = 8000
SAMPLE_BYTES = 2
WORDS_PER_MINUTE = 150
LEADING_SILENCE_SECONDS = 0.7
# Even with SSML off, eSpeak reads [[...]] as phonemes and control characters as commands.
ESPEAK_SYNTAX_PATTERN = re.compile(r"[\[\]\x00-\x1f]")
VOICES_BY_SCRIPT = {
    "ARABIC": "ar",
    "CJK": "cmn",
    "CYRILLIC": "ru",
    "DEVANAGARI": "hi",
    "GREEK": "el",
    "HANGUL": "ko",
    "HEBREW": "he",
    "HIRAGANA": "ja",
    "KATAKANA": "ja",
    "THAI": "th",
}


def write_silence(path: Path, seconds: int) -> None:
    with wave.open(str(path), "wb") as file:
        file.setparams((1, SAMPLE_BYTES, SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(bytes(SAMPLE_BYTES * SAMPLE_RATE * seconds))


async def write_speech(path: Path, prompt: Prompt, settings: SipSettings) -> None:
    """Synthesise `prompt`. Its text goes to standard input, so it is never parsed as an option."""
    part_paths = []
    for index, (voice, text) in enumerate(split_by_voice(prompt.text, settings.speech_voice)):
        part_path = f"{path}.{index}.wav"
        espeak_options = ["--stdin", "-b", "1", "-s", str(WORDS_PER_MINUTE), "-v", voice, "-w", part_path]
        await _run_program(settings.espeak_path, espeak_options, text.encode())
        part_paths.append(part_path)

    padding = ["pad", str(LEADING_SILENCE_SECONDS), str(prompt.trailing_silence_seconds)]
    await _run_program(
        settings.sox_path, ["--guard", *part_paths, "--rate", str(SAMPLE_RATE), str(path), *padding]
    )


def split_by_voice(text: str, default_voice: str) -> list[tuple[str, str]]:
    """Return `(voice, text)` for each run of words in one script. An English voice would spell them out."""

    def select_voice(word: str) -> str:
        script = next((unicodedata.name(letter, "").split(" ")[0] for letter in word if letter.isalpha()), "")
        return VOICES_BY_SCRIPT.get(script, default_voice)

    words = ESPEAK_SYNTAX_PATTERN.sub(" ", text).split()
    return [(voice, " ".join(run)) for voice, run in groupby(words, select_voice)]


async def _run_program(program: Path, arguments: list[str], stdin: bytes = b"") -> None:
    process = await asyncio.create_subprocess_exec(
        program, *arguments, stdin=PIPE, stdout=DEVNULL, stderr=DEVNULL
    )
    await process.communicate(stdin)
    if process.returncode != 0:
        raise SendError(FailureReason.REJECTED, f"{program.name} exited with status={process.returncode}")
