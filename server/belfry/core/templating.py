from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}

_environment = Environment(
    loader=PackageLoader("belfry", "."), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(path: str, **context: object) -> str:
    """Render the template at `path`, relative to the `belfry` package."""
    return _environment.get_template(path).render(context)


def render_page(path: str, status_code: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(path, **context), status_code, PAGE_HEADERS)
