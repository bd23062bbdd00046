"""Training of the onset network for one voice."""
