"""Writes `openapi.json` from the routes, or with `--check` fails when the file is stale."""

import json
import sys

from dev.settings import SERVER_DIRECTORY, build_dev_settings
from tarhab.app import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    api = create_app(build_dev_settings()).extensions["flask-smorest"]["apis"][""]["ext_obj"]
    return json.dumps(api.spec.to_dict(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    if "--check" not in sys.argv:
        OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != render_openapi():
        sys.exit("server/openapi.json is stale. Run: npm run generate:api")
