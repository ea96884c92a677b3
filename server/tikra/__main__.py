from tikra.cli import cli

cli(prog_name="python -m tikra")
