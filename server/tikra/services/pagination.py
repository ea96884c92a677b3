"""Numbered pages. They carry no total, because counting would read every matching row."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from sqlalchemy import GenerativeSelect

from tikra.errors import NotFoundError

PAGE_SIZE = 25
# OFFSET reads every skipped row, so rows beyond this page are reached through filters.
MAX_PAGE_NUMBER = 200

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=GenerativeSelect)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    number: int
    has_next: bool


def limit_to_page(statement: SelectT, page_number: int) -> SelectT:
    """Select the rows of page_number, and one more to detect a next page."""
    return statement.offset((page_number - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)


def build_page(items: Sequence[ItemT], page_number: int) -> Page[ItemT]:
    """Build a page from the result of a statement that went through limit_to_page."""
    if page_number > 1 and not items:
        raise NotFoundError(f"Page {page_number} does not exist")
    return Page(items=items[:PAGE_SIZE], number=page_number, has_next=len(items) > PAGE_SIZE)


def slice_page(items: Sequence[ItemT], page_number: int) -> Page[ItemT]:
    """Build a page from a complete list."""
    return build_page(items[(page_number - 1) * PAGE_SIZE :], page_number)
