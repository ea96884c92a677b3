from typing import NamedTuple


class Box(NamedTuple):
    """A rectangle in PDF points. (x, y) is its bottom left corner."""

    x: float
    y: float
    width: float
    height: float

    @property
    def right(self) -> float:
        return self.x + self.width

    @property
    def top(self) -> float:
        return self.y + self.height

    def inset(self, horizontal: float, vertical: float) -> "Box":
        return self.center(self.width - 2 * horizontal, self.height - 2 * vertical)

    def center(self, width: float, height: float) -> "Box":
        """Return a box of the given size with the same centre."""
        x = self.x + (self.width - width) / 2
        y = self.y + (self.height - height) / 2
        return Box(x, y, width, height)

    def split_rows(self, top_height: float) -> tuple["Box", "Box"]:
        """Return the top part and the bottom part."""
        bottom = self._replace(height=self.height - top_height)
        return self._replace(y=bottom.top, height=top_height), bottom

    def split_columns(self, left_width: float) -> tuple["Box", "Box"]:
        """Return the left part and the right part."""
        left = self._replace(width=left_width)
        return left, self._replace(x=left.right, width=self.width - left_width)
