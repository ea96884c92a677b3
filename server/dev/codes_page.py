"""A page that displays the sample codes, to point a phone at."""

from base64 import b64encode
from pathlib import Path

import zxingcpp
from starlette.requests import Request
from starlette.responses import Response
from starlette.templating import Jinja2Templates

from dev.sample_codes import SAMPLE_CODES, SampleCode

CODES_PAGE_PATH = "/dev/codes"

_templates = Jinja2Templates(directory=Path(__file__).parent)


def render_codes_page(request: Request) -> Response:
    samples = [(sample, _build_image_url(sample)) for sample in SAMPLE_CODES]
    return _templates.TemplateResponse(request, "codes_page.html", {"samples": samples})


def _build_image_url(sample: SampleCode) -> str:
    barcode = zxingcpp.create_barcode(sample.code, sample.barcode_format)
    # Whole pixels per module, so that a screen does not blur the bars.
    svg = barcode.to_svg(scale=7 if sample.barcode_format == zxingcpp.BarcodeFormat.QRCode else 2)
    return f"data:image/svg+xml;base64,{b64encode(svg.encode()).decode()}"
