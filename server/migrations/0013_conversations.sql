-- A scan without messages stays open, so that the finder can take any time to write.
CREATE FUNCTION is_conversation_closed(closed_at timestamptz, last_message_at timestamptz)
RETURNS boolean LANGUAGE sql STABLE
RETURN closed_at IS NOT NULL OR coalesce(last_message_at < now() - interval '30 days', false);
