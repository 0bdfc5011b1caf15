"""Writes `openapi.json`, from which the app's API types are generated."""

import json
from pathlib import Path

from belfry.entrypoints.app import create_api

if __name__ == "__main__":
    Path("openapi.json").write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
