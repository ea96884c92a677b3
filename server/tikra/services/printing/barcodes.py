"""Draws QR and Code 128 symbols as vector graphics."""

import re
from enum import StrEnum, auto
from typing import cast

import zxingcpp
from reportlab.lib.colors import CMYKColor
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from tikra.services.printing.geometry import Box

_MAX_BAR_MODULE_WIDTH = 0.38 * mm
# Black ink alone, because a mix of inks blurs the edges of the bars.
_BARCODE_COLOR = CMYKColor(black=1)
_DARK_MODULE_RUN = re.compile(b"\x00+")


class Symbology(StrEnum):
    QR = auto()
    CODE128 = auto()


def draw_qr_code(canvas: Canvas, value: str, box: Box) -> None:
    """Fill box with the symbol. The caller leaves the quiet zone around it."""
    # zxing-cpp encodes about 30 times faster than reportlab. Level Q tolerates 25% damage.
    barcode = zxingcpp.create_barcode(value, zxingcpp.BarcodeFormat.QRCode, ec_level="Q")
    _draw_modules(canvas, _get_module_rows(barcode), box)


def draw_code128(canvas: Canvas, value: str, box: Box) -> None:
    """Centre the symbol in box. The caller leaves the quiet zone around it."""
    row = _get_module_rows(zxingcpp.create_barcode(value, zxingcpp.BarcodeFormat.Code128))[0]
    width = min(box.width, len(row) * _MAX_BAR_MODULE_WIDTH)
    _draw_modules(canvas, [row], box.center(width, box.height))


def _get_module_rows(barcode: zxingcpp.Barcode) -> list[bytes]:
    """Return one byte per module, which is 0 where the module is dark."""
    image = barcode.to_image(scale=1, add_quiet_zones=False)
    _, width = image.__array_interface__["shape"]
    # The library's type stub omits the image's buffer protocol.
    pixels = bytes(cast(memoryview, image))
    return [pixels[offset : offset + width] for offset in range(0, len(pixels), width)]


def _draw_modules(canvas: Canvas, rows: list[bytes], box: Box) -> None:
    # One path in module units. Separate rectangles would show hairline gaps in PDF viewers, and
    # reportlab's path API spends most of a sheet's rendering time on formatting floats.
    rectangles = " ".join(
        f"{run.start()} {row_index} {run.end() - run.start()} 1 re"
        for row_index, row in enumerate(rows)
        for run in _DARK_MODULE_RUN.finditer(row)
    )
    canvas.saveState()
    canvas.setFillColor(_BARCODE_COLOR)
    canvas.translate(box.x, box.top)
    canvas.scale(box.width / len(rows[0]), -box.height / len(rows))
    canvas.addLiteral(f"{rectangles} f")
    canvas.restoreState()
