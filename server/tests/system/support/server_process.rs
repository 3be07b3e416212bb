use std::process::Command;

use tempfile::TempDir;

use super::ChildProcess;
use crate::helpers::{ApiClient, wait_until};

pub const S3_ACCESS_KEY: &str = "test-access-key";
pub const S3_SECRET_KEY: &str = "test-secret-key";

const SERVER_BINARY: &str = env!("CARGO_BIN_EXE_revoir-server");

/// The production binary, running in an empty directory.
pub struct ServerProcess {
    pub client: ApiClient,
    /// The listening host and port.
    pub address: String,
    pub process: ChildProcess,
    _working_directory: TempDir,
}

impl ServerProcess {
    pub async fn start(database_url: &str, variables: &[(&str, &str)]) -> Self {
        Self::start_binary(SERVER_BINARY, database_url, variables).await
    }

    pub async fn start_binary(
        binary: &str,
        database_url: &str,
        variables: &[(&str, &str)],
    ) -> Self {
        let working_directory = TempDir::new().unwrap();
        let process = ChildProcess::spawn(
            Command::new(binary)
                .current_dir(&working_directory)
                .env_clear()
                .envs([
                    ("DATABASE_URL", database_url),
                    ("DATABASE_POOL_SIZE", "4"),
                    ("LISTEN_ADDRESS", "127.0.0.1:0"),
                    ("PUBLIC_URL", "https://tags.example.com"),
                    ("SESSION_SECRET", "test-only-session-secret-0123456789"),
                    ("TRUSTED_PROXY_COUNT", "1"),
                    ("MAIL_FROM", "Revoir <revoir@example.com>"),
                    ("APPLE_BUNDLE_ID", "com.example.revoir"),
                    ("AWS_ACCESS_KEY_ID", S3_ACCESS_KEY),
                    ("AWS_SECRET_ACCESS_KEY", S3_SECRET_KEY),
                ])
                .envs(variables.iter().copied()),
        );
        let address = wait_until("the server listens", async || {
            let output = process.read_output();
            let (_, rest) = output.split_once("listening on ")?;
            Some(rest.split_once('\n')?.0.to_owned())
        })
        .await;
        Self {
            client: ApiClient::new(&format!("http://{address}")),
            address,
            process,
            _working_directory: working_directory,
        }
    }

    /// Returns the log lines of failed jobs once there are at least `count`.
    pub async fn wait_for_job_failures(&self, count: usize) -> Vec<String> {
        wait_until("the job fails", async || {
            let output = self.process.read_output();
            let lines = output.lines().filter(|line| line.contains("job failed"));
            Some(lines.map(str::to_owned).collect::<Vec<_>>()).filter(|lines| lines.len() >= count)
        })
        .await
    }
}
