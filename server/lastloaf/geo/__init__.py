"""Points, the gazetteer and map tiles."""
