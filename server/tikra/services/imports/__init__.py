"""Importing purchases from a CSV or XLSX file: read, parse, plan, then write."""
