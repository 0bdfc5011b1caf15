"""Structured logs: one JSON object per line on standard error."""

import logging
import logging.config
import traceback
import warnings
from typing import Any

from pydantic.warnings import UnsupportedFieldAttributeWarning
from pythonjsonlogger.json import JsonFormatter

MAX_CAUSE_DEPTH = 8


class LogFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "process", "message"],
            rename_fields={"levelname": "level", "name": "logger", "exc_info": "exception"},
            timestamp=True,
        )

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        """Omit the exceptions' texts, in which drivers and validators quote tokens, codes and messages."""
        return _format_stacks(exc_info[1], depth=0)


def _format_stacks(error: BaseException | None, depth: int) -> str:
    """Return the type and stack of `error`, then those of its causes."""
    if error is None or depth == MAX_CAUSE_DEPTH:
        return ""
    causes = (
        error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__ or error.__context__]
    )
    return "".join(
        [
            f"{type(error).__module__}.{type(error).__qualname__}\n",
            *traceback.format_tb(error.__traceback__),
            *(_format_stacks(cause, depth + 1) for cause in causes),
        ]
    )


def configure_logging() -> None:
    logging.captureWarnings(True)
    # FastAPI hides this warning with `catch_warnings`, which an import on another thread can revert.
    warnings.filterwarnings("ignore", category=UnsupportedFieldAttributeWarning)
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": LogFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "belfry": {"level": "INFO"},
                "celery.apps.worker": {"level": "INFO"},
                # At INFO, uvicorn logs paths and query strings, which hold tokens and replies.
                "uvicorn": {"level": "WARNING", "propagate": True},
            },
        }
    )
