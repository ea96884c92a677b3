"""Inter for pages and PDFs, subset to Latin, Greek and Cyrillic. Its licence is inter/OFL.txt."""

from pathlib import Path

FONT_DIRECTORY = Path(__file__).parent / "inter"
