"""The production processes on loopback, for race tests, the fault run and benchmarks."""
