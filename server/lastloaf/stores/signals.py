from blinker import Namespace

# Sent inside the transaction, with the locked Store as sender, when its name or pin changes.
store_search_fields_changed = Namespace().signal("store-search-fields-changed")
