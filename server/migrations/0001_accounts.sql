CREATE TYPE language AS ENUM ('en', 'fr');
CREATE TYPE push_platform AS ENUM ('ios', 'android');
CREATE TYPE verification_purpose AS ENUM ('password_reset', 'alert_email');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Lower case. NULL for an Apple identity, which is never merged with a password account.
    sign_in_email text UNIQUE,
    password_hash text,
    apple_subject text UNIQUE,
    apple_refresh_token text,
    display_name text NOT NULL DEFAULT '',
    phone text,
    contact_email text,
    share_phone boolean NOT NULL DEFAULT false,
    share_email boolean NOT NULL DEFAULT false,
    language language NOT NULL DEFAULT 'en',
    notifications_enabled boolean NOT NULL DEFAULT true,
    -- Set only after the address is confirmed with a code.
    alert_email text,
    onboarding_completed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((sign_in_email IS NULL) = (password_hash IS NULL)),
    CHECK ((sign_in_email IS NULL) <> (apple_subject IS NULL))
);

-- Revocation deletes the row. An expired row stays, so that its push token keeps receiving alerts.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    platform push_platform NOT NULL,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

CREATE TABLE verification_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose verification_purpose NOT NULL,
    email text NOT NULL,
    -- NULL until the mail job has generated the code.
    code_hash bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- A trigger covers every way to revoke a session, including the cascade from a deleted user.
-- The channel and the payload match `Notification` in src/live/notification.rs.
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(
        'live_updates',
        json_build_object('type', 'session_revoked', 'owner_id', OLD.user_id)::text
    );
    RETURN NULL;
END
$$;

CREATE TRIGGER notify_session_revoked AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();
