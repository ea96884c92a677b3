"""Inter, subset to Latin and Latin Extended, for pages and PDFs. See inter/OFL.txt."""

from pathlib import Path

FONT_DIRECTORY = Path(__file__).parent / "inter"
