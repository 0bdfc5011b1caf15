"""Converts a reply that has only an HTML part. The input is untrusted, so no document tree is built."""

from html.parser import HTMLParser

MAX_HTML_LENGTH = 100_000
LINE_BREAK_TAGS = {"br", "div", "p", "tr", "blockquote"}
OMITTED_TAGS = {"title", "style", "script", "blockquote"}


class _TextCollector(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self._omitted_depth = 0

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in LINE_BREAK_TAGS:
            self.fragments.append("\n>" if tag == "blockquote" else "\n")
        if tag in OMITTED_TAGS:
            self._omitted_depth += 1

    def handle_endtag(self, tag: str) -> None:
        if tag in LINE_BREAK_TAGS:
            self.fragments.append("\n")
        if tag in OMITTED_TAGS and self._omitted_depth:
            self._omitted_depth -= 1

    def handle_data(self, data: str) -> None:
        if not self._omitted_depth:
            self.fragments.append(data.replace("\r", "").replace("\n", " "))


def convert_html_to_text(html: str) -> str:
    """Return the visible text, with ">" in place of each quotation."""
    collector = _TextCollector()
    # `close` takes quadratic time on unterminated tags; a final tag flushes the last text instead.
    collector.feed(f"{html[:MAX_HTML_LENGTH]}<br>")
    return "".join(collector.fragments)
