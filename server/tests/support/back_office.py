"""A back-office client, and functions that read its pages."""

import csv
import io
import secrets

from bs4 import BeautifulSoup

from tikra.services.tokens import TokenKind


class BackOfficeClient:
    """Follows redirects. Paths are relative to /back-office."""

    def __init__(self, http_client):
        self.http_client = http_client

    @classmethod
    async def sign_in(cls, create_client, factory, administrator):
        client = cls(create_client(path_prefix="/back-office"))
        client.set_session_cookie(await factory.create_token(administrator, TokenKind.BACK_OFFICE))
        return client

    def set_session_cookie(self, token):
        host = self.http_client.base_url.host
        self.http_client.cookies.set("tikra_session", token, domain=host, path="/back-office")

    async def get(self, path, **params):
        return await self.http_client.get(path, params=params or None, follow_redirects=True)

    async def post(self, path, data=None, files=None):
        """Send exactly data and files."""
        return await self.http_client.post(path, data=data, files=files, follow_redirects=True)

    async def get_hidden_fields(self, page_path="/sites"):
        html = parse_html(await self.get(page_path))
        csrf_token = html.select_one("[name=csrf_token]")["value"]
        return {"csrf_token": csrf_token, "nonce": secrets.token_hex()}

    async def submit_form(self, path, files=None, **fields):
        """Send fields with a CSRF token and a new nonce. Pass one nonce twice to double-submit."""
        return await self.post(path, await self.get_hidden_fields() | fields, files)


def parse_html(response):
    return BeautifulSoup(response.text, "html.parser")


def get_text(element):
    return " ".join(element.get_text().split())


def get_texts(response, selector):
    return [get_text(element) for element in parse_html(response).select(selector)]


def get_heading(response):
    return get_text(parse_html(response).h1)


def get_notices(response):
    return get_texts(response, ".notice")


def get_field_errors(response):
    return {
        error.find_parent(attrs={"data-field": True})["data-field"]: get_text(error)
        for error in parse_html(response).select(".field-error")
    }


def get_table_rows(response, selector="main"):
    """Return the text of each cell, without the actions column."""
    return [
        [get_text(cell) for cell in row.select("td:not(.cell-actions)")]
        for row in parse_html(response).select(f"{selector} tbody tr")
    ]


def get_field_value(response, name):
    return parse_html(response).select_one(f"input[name={name}]")["value"]


def get_link(response, text):
    """Return the absolute URL of the first link that is labelled text."""
    links = (link for link in parse_html(response).select("a") if get_text(link) == text)
    return response.url.join(next(links)["href"])


def parse_csv(response, delimiter=","):
    text = response.content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=delimiter))
