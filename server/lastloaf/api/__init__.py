"""HTTP plumbing that every feature package shares."""
