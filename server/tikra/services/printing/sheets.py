"""Arranges tickets on A4 pages, with cut lines and a footer."""

import math
from io import BytesIO

from anyio import CapacityLimiter, to_thread
from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from tikra.services.printing.barcodes import Symbology
from tikra.services.printing.content import TicketDocument, TicketText
from tikra.services.printing.geometry import Box
from tikra.services.printing.ticket_layout import (
    TicketLayout,
    build_ticket_layout,
    draw_ticket_panel,
    draw_ticket_stub,
)
from tikra.services.printing.typography import (
    MEDIUM_FONT,
    SECONDARY_TEXT_COLOR,
    TextStyle,
    draw_text,
)

# Two columns of five tickets, each 90 × 54 mm like a business card.
_ROW_COUNT = 5
_COLUMN_COUNT = 2
_GRID = Box(15 * mm, 16 * mm, 180 * mm, 270 * mm)
_FOOTER = Box(17.5 * mm, 8.5 * mm, 175 * mm, 5 * mm)
# A longer code gets a full-width ticket, which keeps its Code 128 bars at least 0.2 mm wide.
_MAX_TWO_COLUMN_CODE_LENGTH = 24

_CUT_LINE_COLOR = HexColor("#A8A29E")
_CUT_LINE_OVERHANG = 5 * mm
_FOOTER_STYLE = TextStyle(MEDIUM_FONT, 7, SECONDARY_TEXT_COLOR)

# One document at a time per process, so that downloads leave CPU for lookups.
_RENDER_LIMITER = CapacityLimiter(1)

# ASCII85 encoding runs in pure Python, and only makes the streams larger.
rl_config.useA85 = 0


def count_batch_pages(ticket_count: int) -> int:
    return math.ceil(ticket_count / (_ROW_COUNT * _COLUMN_COUNT))


async def render_pdf(document: TicketDocument, *, symbology: Symbology) -> bytes:
    return await to_thread.run_sync(_render_pdf, document, symbology, limiter=_RENDER_LIMITER)


def _render_pdf(document: TicketDocument, symbology: Symbology) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, lang=document.locale, initialFontName=MEDIUM_FONT.fontName)
    canvas.setTitle(document.title)
    canvas.setAuthor(document.tickets[0].text.organisation_name)
    canvas.setCreator("Tikra")
    canvas.setViewerPreference("PrintScaling", "None")

    cells = _build_cells(max(len(ticket.code) for ticket in document.tickets))
    layout = build_ticket_layout(cells[0]._replace(x=0, y=0), symbology)
    form_names = _define_panel_forms(canvas, document, layout)
    page_count = math.ceil(len(document.tickets) / len(cells))
    for page_index in range(page_count):
        tickets = document.tickets[page_index * len(cells) :][: len(cells)]
        for ticket, cell in zip(tickets, cells, strict=False):
            canvas.saveState()
            canvas.translate(cell.x, cell.y)
            canvas.doForm(form_names[ticket.text])
            draw_ticket_stub(canvas, ticket, layout)
            canvas.restoreState()
        _draw_cut_lines(canvas, cells[: len(tickets)])
        _draw_footer(canvas, document.title, page_label=f"{page_index + 1} / {page_count}")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def _build_cells(max_code_length: int) -> list[Box]:
    """Return the ticket positions of one page, in reading order."""
    column_count = _COLUMN_COUNT if max_code_length <= _MAX_TWO_COLUMN_CODE_LENGTH else 1
    width = _GRID.width / column_count
    height = _GRID.height / _ROW_COUNT
    return [
        Box(_GRID.x + column * width, _GRID.top - (row + 1) * height, width, height)
        for row in range(_ROW_COUNT)
        for column in range(column_count)
    ]


def _define_panel_forms(
    canvas: Canvas, document: TicketDocument, layout: TicketLayout
) -> dict[TicketText, str]:
    """Store each distinct panel once, as a PDF form, and return the name of each form."""
    form_names: dict[TicketText, str] = {}
    for index, text in enumerate({ticket.text for ticket in document.tickets}):
        form_names[text] = f"panel{index}"
        canvas.beginForm(form_names[text])
        draw_ticket_panel(canvas, text, layout)
        canvas.endForm()
    return form_names


def _draw_cut_lines(canvas: Canvas, cells: list[Box]) -> None:
    x_values = sorted({cells[0].x, *(cell.right for cell in cells)})
    y_values = sorted({cells[0].top, *(cell.y for cell in cells)})
    canvas.setStrokeColor(_CUT_LINE_COLOR)
    canvas.setLineWidth(0.3)
    canvas.setDash([2, 2])
    for x in x_values:
        canvas.line(x, y_values[0] - _CUT_LINE_OVERHANG, x, y_values[-1] + _CUT_LINE_OVERHANG)
    for y in y_values:
        canvas.line(x_values[0] - _CUT_LINE_OVERHANG, y, x_values[-1] + _CUT_LINE_OVERHANG, y)


def _draw_footer(canvas: Canvas, title: str, *, page_label: str) -> None:
    title_box, page_box = _FOOTER.split_columns(_FOOTER.width - 20 * mm)
    draw_text(canvas, title, title_box, _FOOTER_STYLE)
    draw_text(canvas, page_label, page_box, _FOOTER_STYLE._replace(alignment="right"))
