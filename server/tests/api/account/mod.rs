mod alert_email;
mod profile;
mod push_tokens;
