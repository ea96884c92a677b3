"""The API that the phone app calls."""
