"""One module for each section of the back office, with its forms and handlers."""
