"""Draws one ticket: a tinted panel with its details, and a white stub with its code."""

from collections.abc import Sequence
from typing import NamedTuple

from reportlab.lib.colors import HexColor, white
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from tikra.services.code_format import format_code
from tikra.services.printing.barcodes import Symbology, draw_code128, draw_qr_code
from tikra.services.printing.content import Detail, PrintedTicket, TicketText
from tikra.services.printing.geometry import Box
from tikra.services.printing.typography import (
    ACCENT_TEXT_COLOR,
    BOLD_FONT,
    MEDIUM_FONT,
    SECONDARY_TEXT_COLOR,
    TEXT_COLOR,
    TextStyle,
    draw_text,
)

# The distance between a ticket's outline and the cut lines, which absorbs an inexact cut.
_CUT_MARGIN = 2.5 * mm
_CORNER_RADIUS = 3 * mm
_NOTCH_RADIUS = 1.8 * mm
_PANEL_PADDING = 4.5 * mm
_DETAIL_ROW_HEIGHT = 4.4 * mm
_QR_SIZE = 24 * mm

_PANEL_COLOR = HexColor("#FDEEE3")
_BORDER_COLOR = HexColor("#F0C4A0")

_ORGANISATION_STYLE = TextStyle(BOLD_FONT, 7.5, ACCENT_TEXT_COLOR)
_TITLE_STYLE = TextStyle(BOLD_FONT, 14, TEXT_COLOR)
_DETAIL_LABEL_STYLE = TextStyle(MEDIUM_FONT, 7, SECONDARY_TEXT_COLOR)
_DETAIL_VALUE_STYLE = TextStyle(BOLD_FONT, 7, TEXT_COLOR, "right")
_CODE_STYLE = TextStyle(BOLD_FONT, 8.5, TEXT_COLOR, "center")
_CAPTION_STYLE = TextStyle(MEDIUM_FONT, 6.5, SECONDARY_TEXT_COLOR, "center")


class TicketLayout(NamedTuple):
    symbology: Symbology
    outline: Box
    panel: Box
    notch_centers: Sequence[tuple[float, float]]
    heading: Box
    details: Box
    caption: Box
    barcode: Box
    readable_code: Box


def build_ticket_layout(cell: Box, symbology: Symbology) -> TicketLayout:
    outline = cell.inset(_CUT_MARGIN, _CUT_MARGIN)
    return (
        _build_qr_layout(outline) if symbology is Symbology.QR else _build_code128_layout(outline)
    )


def _build_qr_layout(outline: Box) -> TicketLayout:
    panel, stub = outline.split_columns(outline.width * 0.58)
    content = panel.inset(_PANEL_PADDING, 3.5 * mm)
    heading, details = content.split_rows(content.height - 3 * _DETAIL_ROW_HEIGHT)
    caption, below_caption = stub.inset(2.5 * mm, 3.5 * mm).split_rows(4 * mm)
    barcode_area, readable_code = below_caption.split_rows(_QR_SIZE + 8 * mm)
    return TicketLayout(
        symbology=Symbology.QR,
        outline=outline,
        panel=panel,
        notch_centers=[(stub.x, stub.y), (stub.x, stub.top)],
        heading=heading,
        details=details,
        caption=caption,
        barcode=barcode_area.center(_QR_SIZE, _QR_SIZE),
        readable_code=readable_code,
    )


def _build_code128_layout(outline: Box) -> TicketLayout:
    panel, stub = outline.split_rows(25.5 * mm)
    content = panel.inset(_PANEL_PADDING, 3 * mm)
    heading, details = content.split_columns(content.width - 31 * mm)
    caption, below_caption = stub.inset(4 * mm, 1.8 * mm).split_rows(3.8 * mm)
    barcode, below_barcode = below_caption.split_rows(11 * mm)
    return TicketLayout(
        symbology=Symbology.CODE128,
        outline=outline,
        panel=panel,
        notch_centers=[(stub.x, stub.top), (stub.right, stub.top)],
        heading=heading._replace(width=heading.width - 3 * mm),
        details=details,
        caption=caption,
        barcode=barcode,
        readable_code=below_barcode._replace(height=4.2 * mm),
    )


def draw_ticket_panel(canvas: Canvas, text: TicketText, layout: TicketLayout) -> None:
    """Draw the part that the tickets of a batch have in common."""
    _draw_frame(canvas, layout)
    organisation_box, _ = layout.heading.split_rows(6.5 * mm)
    below_organisation = draw_text(
        canvas, text.organisation_name, organisation_box, _ORGANISATION_STYLE
    )
    title_height = below_organisation.top - 1 * mm - layout.heading.y
    draw_text(canvas, text.title, layout.heading._replace(height=title_height), _TITLE_STYLE)
    _draw_details(canvas, text.details, layout.details)


def draw_ticket_stub(canvas: Canvas, ticket: PrintedTicket, layout: TicketLayout) -> None:
    draw_barcode = draw_qr_code if layout.symbology is Symbology.QR else draw_code128
    draw_text(canvas, ticket.caption, layout.caption, _CAPTION_STYLE)
    draw_barcode(canvas, ticket.code, layout.barcode)
    draw_text(canvas, format_code(ticket.code), layout.readable_code, _CODE_STYLE)


def _draw_frame(canvas: Canvas, layout: TicketLayout) -> None:
    canvas.saveState()
    outline_path = canvas.beginPath()
    outline_path.roundRect(*layout.outline, _CORNER_RADIUS)
    canvas.clipPath(outline_path, stroke=0)
    canvas.setFillColor(_PANEL_COLOR)
    canvas.rect(*layout.panel, stroke=0, fill=1)
    canvas.setStrokeColor(_BORDER_COLOR)
    # The clip hides the outer half of this stroke.
    canvas.setLineWidth(1.2)
    canvas.drawPath(outline_path)
    canvas.setLineWidth(0.6)
    canvas.setFillColor(white)
    for x, y in layout.notch_centers:
        canvas.circle(x, y, _NOTCH_RADIUS, fill=1)
    canvas.restoreState()


def _draw_details(canvas: Canvas, details: Sequence[Detail], box: Box) -> None:
    """Draw one row per detail, aligned to the bottom of box."""
    canvas.setStrokeColor(_BORDER_COLOR)
    canvas.setLineWidth(0.4)
    remaining_box = box._replace(height=len(details) * _DETAIL_ROW_HEIGHT)
    for index, detail in enumerate(details):
        row, remaining_box = remaining_box.split_rows(_DETAIL_ROW_HEIGHT)
        if index > 0:
            canvas.line(row.x, row.top, row.right, row.top)
        text_box = row.inset(0, 0.6 * mm)
        draw_text(canvas, detail.label, text_box, _DETAIL_LABEL_STYLE)
        draw_text(canvas, detail.value, text_box, _DETAIL_VALUE_STYLE)
