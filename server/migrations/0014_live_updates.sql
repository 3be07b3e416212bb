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
