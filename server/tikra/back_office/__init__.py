"""The server-rendered pages for administrators."""
