"""The only keys that the sandbox accepts. They are valid nowhere else."""

SECRET_KEY = "sk_sandbox_lastloaf"
PUBLISHABLE_KEY = "pk_sandbox_lastloaf"
WEBHOOK_SECRET = "whsec_sandbox_payments"
ACCOUNT_WEBHOOK_SECRET = "whsec_sandbox_accounts"
