"""Place orders while every dependency fails in turn, then count what was lost."""
