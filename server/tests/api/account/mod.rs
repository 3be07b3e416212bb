mod alert_email;
mod deletion;
mod export;
mod populated_account;
mod profile;
mod push_tokens;
