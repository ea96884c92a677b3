"""Reads a PDF as a person or a scanner would: from its rendered pages."""

import pypdfium2
import zxingcpp

_POINTS_PER_INCH = 72


def decode_barcodes(content, *, dpi=200):
    return [
        barcode
        for page in pypdfium2.PdfDocument(content)
        for barcode in zxingcpp.read_barcodes(
            page.render(scale=dpi / _POINTS_PER_INCH, grayscale=True).to_pil()
        )
    ]


def extract_page_texts(content):
    return [
        " ".join(page.get_textpage().get_text_bounded().split())
        for page in pypdfium2.PdfDocument(content)
    ]
