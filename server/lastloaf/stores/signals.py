from blinker import Namespace

# Sent inside the transaction of an owner's edit, with the locked Store as sender.
store_updated = Namespace().signal("store-updated")
