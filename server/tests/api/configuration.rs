//! The production binary refuses an invalid configuration with one line that names the variable.

use std::process::Command;

/// Valid, except that nothing listens on the database's port, so the binary always exits.
const VARIABLES: [(&str, &str); 6] = [
    (
        "DATABASE_URL",
        "postgres://revoir:database-password@127.0.0.1:1/revoir",
    ),
    ("PUBLIC_URL", "https://tags.example.com"),
    ("SESSION_SECRET", "test-only-session-secret-0123456789"),
    ("TRUSTED_PROXY_COUNT", "1"),
    ("LISTEN_ADDRESS", "127.0.0.1:0"),
    ("MAIL_FROM", "Revoir <revoir@example.com>"),
];

fn get_start_error(name: &str, value: &str) -> String {
    let output = Command::new(env!("CARGO_BIN_EXE_revoir-server"))
        .env_clear()
        .envs(VARIABLES)
        .env("PHOTO_DIRECTORY", env!("CARGO_TARGET_TMPDIR"))
        .env(name, value)
        .output()
        .unwrap();
    assert_eq!(output.status.code(), Some(1));
    String::from_utf8(output.stderr).unwrap()
}

#[track_caller]
fn assert_value_is_refused(name: &str, value: &str) {
    let error = get_start_error(name, value);
    assert!(error.starts_with(&format!("error: {name} ")), "{error}");
}

#[test]
fn required_variables_have_no_default() {
    for name in [
        "DATABASE_URL",
        "PUBLIC_URL",
        "SESSION_SECRET",
        "TRUSTED_PROXY_COUNT",
    ] {
        assert_value_is_refused(name, "");
    }
}

#[test]
fn short_session_secret_is_refused() {
    assert_value_is_refused("SESSION_SECRET", &"a".repeat(31));
}

#[test]
fn public_url_without_tls_is_refused_unless_loopback() {
    assert_value_is_refused("PUBLIC_URL", "http://tags.example.com");
}

#[test]
fn public_url_with_a_path_is_refused() {
    assert_value_is_refused("PUBLIC_URL", "https://example.com/tags");
}

#[test]
fn malformed_number_is_refused() {
    assert_value_is_refused("JOB_WORKER_COUNT", "-1");
}

#[test]
fn smtp_url_that_does_not_require_tls_is_refused() {
    assert_value_is_refused("SMTP_URL", "smtp://mail.example.com");
    assert_value_is_refused("SMTP_URL", "smtp://mail.example.com?tls=opportunistic");
}

#[test]
fn malformed_apple_key_is_refused() {
    assert_value_is_refused("APPLE_PRIVATE_KEY", "AuthKey.p8");
}

#[test]
fn unreachable_database_is_reported_in_one_line_without_its_password() {
    let error = get_start_error("RUST_LOG", "info");

    assert!(
        error.starts_with("error: cannot connect to PostgreSQL at 127.0.0.1:1"),
        "{error}"
    );
    assert_eq!(error.lines().count(), 1);
    assert!(!error.contains("database-password"));
}
