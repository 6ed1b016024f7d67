"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "countries",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("time_zones", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_countries")),
    )
    op.create_table(
        "email_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("verifier_digest", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_links")),
        sa.UniqueConstraint("verifier_digest", name=op.f("uq_email_links_verifier_digest")),
    )
    op.create_index(op.f("ix_email_links_email"), "email_links", ["email"], unique=False)
    op.create_index(op.f("ix_email_links_expires_at"), "email_links", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_email_links_next_attempt_at"),
        "email_links",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "payment_intent_cancellations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_intent_id", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_intent_cancellations")),
    )
    op.create_index(
        op.f("ix_payment_intent_cancellations_next_attempt_at"),
        "payment_intent_cancellations",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "postcodes",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("search_key", "country_code", name=op.f("pk_postcodes")),
    )
    op.create_table(
        "town_names",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("town_id", sa.Integer(), nullable=False),
        sa.Column("is_alternate", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("search_key", "town_id", name=op.f("pk_town_names")),
    )
    op.create_table(
        "towns",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_towns")),
    )
    op.create_index(
        "ix_towns_point",
        "towns",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("alert_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("excluded_allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_roles"), "users", ["roles"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "confirmed",
                "ready",
                "rejected",
                "cancelled",
                "newOrder",
                "refunded",
                "confirmationReminder",
                "readyReminder",
                "allergenUpdate",
                "receipt",
                "supportMessage",
                "listingAlert",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "acknowledged",
                "emailed",
                "skipped",
                "failed",
                name="notificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_next_attempt_at"),
        "notifications",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_expires_at"),
        "photos",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "shop", "cafe", "bakery", "grocer", name="storetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("default_pickup_start", sa.Time(), nullable=False),
        sa.Column("default_pickup_end", sa.Time(), nullable=False),
        sa.Column("pickup_instructions", sa.Text(), nullable=False),
        sa.Column("payout_account_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "active", "suspended", name="storestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("closed_until", sa.Date(), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_stores_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_stores_owner_id")),
        sa.UniqueConstraint("payout_account_id", name=op.f("uq_stores_payout_account_id")),
    )
    op.create_table(
        "follows",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_follows_store_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_follows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "user_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_user_id_created_at_store_id"),
        "follows",
        ["user_id", "created_at", "store_id"],
        unique=False,
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "meals",
                "bakery",
                "grocery",
                "drinks",
                "other",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("original_price_cents", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("quantity_total", sa.Integer(), nullable=False),
        sa.Column("quantity_left", sa.Integer(), nullable=False),
        sa.Column("pickup_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("available_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "active",
                "paused",
                "soldOut",
                "expired",
                name="listingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("allergens", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("may_contain_allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("diet_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column(
            "expiry_type",
            sa.Enum("useBy", "bestBefore", name="expirytype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("source_listing_id", sa.Uuid(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "0 < price_cents AND price_cents < original_price_cents", name=op.f("ck_listings_price")
        ),
        sa.CheckConstraint("pickup_start < pickup_end", name=op.f("ck_listings_pickup_window")),
        sa.CheckConstraint(
            "quantity_left BETWEEN 0 AND quantity_total", name=op.f("ck_listings_quantity_left")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_listings_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(
        op.f("ix_listings_available_until"),
        "listings",
        ["available_until"],
        unique=False,
        postgresql_where=sa.text("listings.status IN ('active', 'paused', 'soldOut')"),
    )
    op.create_index(
        "ix_listings_category_location",
        "listings",
        ["category", sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("listings.status = 'active'"),
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    )
    op.create_index(
        "ix_listings_location_pickup_start",
        "listings",
        [sa.literal_column("point(lng, lat)"), "pickup_start"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("listings.status = 'active'"),
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    )
    op.create_index(
        "ix_listings_location_search_text",
        "listings",
        [sa.literal_column("point(lng, lat)"), "search_text"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("listings.status = 'active'"),
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    )
    op.create_index(
        op.f("ix_listings_store_id_pickup_start_id"),
        "listings",
        ["store_id", "pickup_start", "id"],
        unique=False,
    )
    op.create_index(
        "ix_listings_unexpired",
        "listings",
        ["store_id", "id"],
        unique=False,
        postgresql_include=["status", "pickup_start"],
        postgresql_where=sa.text("listings.status <> 'expired'"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pendingPayment",
                "paid",
                "confirmed",
                "ready",
                "completed",
                "cancelled",
                "rejected",
                "noShow",
                "refunded",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("buyer_id", sa.Uuid(), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("remaining_item_count", sa.Integer(), nullable=False),
        sa.Column("saved_cents", sa.BigInteger(), nullable=False),
        sa.Column("payment_intent_id", sa.Text(), nullable=True),
        sa.Column("charged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("store_name", sa.Text(), nullable=False),
        sa.Column("store_address", sa.Text(), nullable=False),
        sa.Column("store_lat", sa.Double(), nullable=False),
        sa.Column("store_lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("pickup_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_code", sa.Text(), nullable=True),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "paymentFailed",
                "paymentTimeout",
                "soldOut",
                "buyer",
                "accountDeleted",
                name="cancelreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("confirmation_reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "total_cents > 0 AND fee_cents BETWEEN 0 AND total_cents",
            name=op.f("ck_orders_amounts"),
        ),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_orders_buyer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_orders_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "buyer_id", "idempotency_key", name=op.f("uq_orders_buyer_id_idempotency_key")
        ),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
        sa.UniqueConstraint("payment_intent_id", name=op.f("uq_orders_payment_intent_id")),
    )
    op.create_index(
        op.f("ix_orders_buyer_id_created_at_id"),
        "orders",
        ["buyer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_orders_completed_buyer",
        "orders",
        ["buyer_id"],
        unique=False,
        postgresql_include=["currency", "saved_cents", "remaining_item_count"],
        postgresql_where=sa.text("orders.status = 'completed'"),
    )
    op.create_index(
        "ix_orders_confirmation_reminder",
        "orders",
        ["pickup_start"],
        unique=False,
        postgresql_where=sa.text("status = 'paid' AND confirmation_reminder_sent_at IS NULL"),
    )
    op.create_index(
        "ix_orders_open_buyer",
        "orders",
        ["buyer_id", "pickup_start", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.create_index(
        "ix_orders_open_code",
        "orders",
        ["store_id", "pickup_code"],
        unique=True,
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.create_index(
        "ix_orders_open_pickup_end",
        "orders",
        ["status", "pickup_end"],
        unique=False,
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.create_index(
        "ix_orders_open_store",
        "orders",
        ["store_id", "status", "pickup_start", "number"],
        unique=False,
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.create_index(
        "ix_orders_payment_timeout",
        "orders",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pendingPayment'"),
    )
    op.create_index(
        "ix_orders_ready_reminder",
        "orders",
        ["pickup_start"],
        unique=False,
        postgresql_where=sa.text("status = 'confirmed' AND ready_reminder_sent_at IS NULL"),
    )
    op.create_index(
        op.f("ix_orders_store_id_paid_at_id"),
        "orders",
        ["store_id", "paid_at", "id"],
        unique=False,
        postgresql_include=["status", "total_cents", "fee_cents", "remaining_item_count"],
    )
    op.create_index(
        op.f("ix_orders_store_id_pickup_code"), "orders", ["store_id", "pickup_code"], unique=False
    )
    op.create_index(
        "ix_orders_unsold",
        "orders",
        ["id"],
        unique=False,
        postgresql_where=sa.text(
            "orders.status IN ('pendingPayment', 'cancelled', 'rejected', 'refunded')"
        ),
    )
    op.create_table(
        "offer_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "newOffer",
                "restock",
                "priceDrop",
                name="announcementreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_offer_alerts_listing_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer_alerts")),
    )
    op.create_index(
        op.f("ix_offer_alerts_next_attempt_at"), "offer_alerts", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pendingPayment",
                "paid",
                "confirmed",
                "ready",
                "completed",
                "cancelled",
                "rejected",
                "noShow",
                "refunded",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "order_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("refunded_quantity", sa.Integer(), nullable=False),
        sa.Column("unit_price_cents", sa.Integer(), nullable=False),
        sa.Column("original_unit_price_cents", sa.Integer(), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("may_contain_allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("added_allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("diet_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column(
            "expiry_type",
            sa.Enum("useBy", "bestBefore", name="expirytype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "quantity > 0 AND refunded_quantity BETWEEN 0 AND quantity",
            name=op.f("ck_order_items_quantities"),
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_order_items_listing_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_order_items_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_items")),
        sa.UniqueConstraint(
            "order_id", "listing_id", name=op.f("uq_order_items_order_id_listing_id")
        ),
    )
    op.create_index(
        op.f("ix_order_items_listing_id"),
        "order_items",
        ["listing_id"],
        unique=False,
        postgresql_include=["order_id", "quantity", "refunded_quantity"],
    )
    op.create_index(op.f("ix_order_items_photo_id"), "order_items", ["photo_id"], unique=False)
    op.create_table(
        "ratings",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_ratings_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_ratings")),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("payment_intent_id", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="refundstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "actor",
            sa.Enum(
                "buyer",
                "operator",
                "support",
                "system",
                name="refundactor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("processor_refund_id", sa.Text(), nullable=True),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_refunds_amount_cents")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_refunds_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(
        op.f("ix_refunds_next_attempt_at"),
        "refunds",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_refunds_order_id"), "refunds", ["order_id"], unique=False)
    op.create_index(
        "ix_refunds_unescalated",
        "refunds",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'failed' AND escalated_at IS NULL"),
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("publish_time", sa.Time(), nullable=False),
        sa.Column("pickup_start_time", sa.Time(), nullable=False),
        sa.Column("pickup_end_time", sa.Time(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("skipped_date", sa.Date(), nullable=True),
        sa.Column("last_published_date", sa.Date(), nullable=True),
        sa.Column("last_copy_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_schedules_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_schedules_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(op.f("ix_schedules_due_at"), "schedules", ["due_at"], unique=False)
    op.create_index(op.f("ix_schedules_listing_id"), "schedules", ["listing_id"], unique=False)
    op.create_index(
        op.f("ix_schedules_store_id_created_at_id"),
        "schedules",
        ["store_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "support_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="threadstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_support_threads_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_threads")),
        sa.UniqueConstraint(
            "order_id", "user_id", name=op.f("uq_support_threads_order_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_support_threads_status_updated_at_id"),
        "support_threads",
        ["status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_threads_user_id_updated_at_id"),
        "support_threads",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "author_role",
            sa.Enum("user", "agent", "system", name="authorrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_support_messages_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["support_threads.id"],
            name=op.f("fk_support_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_messages")),
    )
    op.create_index(
        op.f("ix_support_messages_author_id"), "support_messages", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_support_messages_thread_id_sequence_number"),
        "support_messages",
        ["thread_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_support_messages_thread_id_sequence_number"), table_name="support_messages"
    )
    op.drop_index(op.f("ix_support_messages_author_id"), table_name="support_messages")
    op.drop_table("support_messages")
    op.drop_index(op.f("ix_support_threads_user_id_updated_at_id"), table_name="support_threads")
    op.drop_index(op.f("ix_support_threads_status_updated_at_id"), table_name="support_threads")
    op.drop_table("support_threads")
    op.drop_index(op.f("ix_schedules_store_id_created_at_id"), table_name="schedules")
    op.drop_index(op.f("ix_schedules_listing_id"), table_name="schedules")
    op.drop_index(op.f("ix_schedules_due_at"), table_name="schedules")
    op.drop_table("schedules")
    op.drop_index(
        "ix_refunds_unescalated",
        table_name="refunds",
        postgresql_where=sa.text("status = 'failed' AND escalated_at IS NULL"),
    )
    op.drop_index(op.f("ix_refunds_order_id"), table_name="refunds")
    op.drop_index(
        op.f("ix_refunds_next_attempt_at"),
        table_name="refunds",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("refunds")
    op.drop_table("ratings")
    op.drop_index(op.f("ix_order_items_photo_id"), table_name="order_items")
    op.drop_index(
        op.f("ix_order_items_listing_id"),
        table_name="order_items",
        postgresql_include=["order_id", "quantity", "refunded_quantity"],
    )
    op.drop_table("order_items")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_table("order_events")
    op.drop_index(op.f("ix_offer_alerts_next_attempt_at"), table_name="offer_alerts")
    op.drop_table("offer_alerts")
    op.drop_index(
        "ix_orders_unsold",
        table_name="orders",
        postgresql_where=sa.text(
            "orders.status IN ('pendingPayment', 'cancelled', 'rejected', 'refunded')"
        ),
    )
    op.drop_index(op.f("ix_orders_store_id_pickup_code"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_store_id_paid_at_id"),
        table_name="orders",
        postgresql_include=["status", "total_cents", "fee_cents", "remaining_item_count"],
    )
    op.drop_index(
        "ix_orders_ready_reminder",
        table_name="orders",
        postgresql_where=sa.text("status = 'confirmed' AND ready_reminder_sent_at IS NULL"),
    )
    op.drop_index(
        "ix_orders_payment_timeout",
        table_name="orders",
        postgresql_where=sa.text("status = 'pendingPayment'"),
    )
    op.drop_index(
        "ix_orders_open_store",
        table_name="orders",
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.drop_index(
        "ix_orders_open_pickup_end",
        table_name="orders",
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.drop_index(
        "ix_orders_open_code",
        table_name="orders",
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.drop_index(
        "ix_orders_open_buyer",
        table_name="orders",
        postgresql_where=sa.text("status IN ('paid', 'confirmed', 'ready')"),
    )
    op.drop_index(
        "ix_orders_confirmation_reminder",
        table_name="orders",
        postgresql_where=sa.text("status = 'paid' AND confirmation_reminder_sent_at IS NULL"),
    )
    op.drop_index(
        "ix_orders_completed_buyer",
        table_name="orders",
        postgresql_include=["currency", "saved_cents", "remaining_item_count"],
        postgresql_where=sa.text("orders.status = 'completed'"),
    )
    op.drop_index(op.f("ix_orders_buyer_id_created_at_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        "ix_listings_unexpired",
        table_name="listings",
        postgresql_include=["status", "pickup_start"],
        postgresql_where=sa.text("listings.status <> 'expired'"),
    )
    op.drop_index(op.f("ix_listings_store_id_pickup_start_id"), table_name="listings")
    op.drop_index(
        "ix_listings_location_search_text",
        table_name="listings",
        postgresql_using="gist",
        postgresql_where=sa.text("listings.status = 'active'"),
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    )
    op.drop_index(
        "ix_listings_location_pickup_start",
        table_name="listings",
        postgresql_using="gist",
        postgresql_where=sa.text("listings.status = 'active'"),
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    )
    op.drop_index(
        "ix_listings_category_location",
        table_name="listings",
        postgresql_using="gist",
        postgresql_where=sa.text("listings.status = 'active'"),
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    )
    op.drop_index(
        op.f("ix_listings_available_until"),
        table_name="listings",
        postgresql_where=sa.text("listings.status IN ('active', 'paused', 'soldOut')"),
    )
    op.drop_table("listings")
    op.drop_index(op.f("ix_follows_user_id_created_at_store_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_table("stores")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_index(
        op.f("ix_photos_expires_at"),
        table_name="photos",
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.drop_table("photos")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_next_attempt_at"),
        table_name="notifications",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_users_roles"), table_name="users", postgresql_using="gin")
    op.drop_table("users")
    op.drop_index("ix_towns_point", table_name="towns", postgresql_using="gist")
    op.drop_table("towns")
    op.drop_table("town_names")
    op.drop_table("postcodes")
    op.drop_index(
        op.f("ix_payment_intent_cancellations_next_attempt_at"),
        table_name="payment_intent_cancellations",
    )
    op.drop_table("payment_intent_cancellations")
    op.drop_index(
        op.f("ix_email_links_next_attempt_at"),
        table_name="email_links",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_email_links_expires_at"), table_name="email_links")
    op.drop_index(op.f("ix_email_links_email"), table_name="email_links")
    op.drop_table("email_links")
    op.drop_table("countries")
