"""A card processor for development and tests: the subset of the API that Lastloaf uses."""
