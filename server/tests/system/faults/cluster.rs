use std::os::unix::fs::{MetadataExt, chown};
use std::os::unix::process::CommandExt;
use std::path::PathBuf;
use std::process::Command;

use tempfile::TempDir;

use crate::support::{allocate_port, run_command};

/// The `nobody` user. PostgreSQL refuses to run as root.
const UNPRIVILEGED_ID: u32 = 65534;

/// A PostgreSQL cluster in a temporary directory, stopped on drop.
pub struct Cluster {
    pub url: String,
    port: u16,
    binary_directory: PathBuf,
    data_directory: TempDir,
    is_root: bool,
}

impl Cluster {
    pub async fn create() -> Self {
        let port = allocate_port();
        let data_directory = TempDir::new().unwrap();
        let is_root = data_directory.path().metadata().unwrap().uid() == 0;
        if is_root {
            chown(
                &data_directory,
                Some(UNPRIVILEGED_ID),
                Some(UNPRIVILEGED_ID),
            )
            .unwrap();
        }
        let cluster = Self {
            url: format!("postgres://postgres@127.0.0.1:{port}/postgres"),
            port,
            binary_directory: run_command(Command::new("pg_config").arg("--bindir"))
                .await
                .trim()
                .into(),
            data_directory,
            is_root,
        };
        let arguments = [
            "--username=postgres",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        ];
        run_command(cluster.build_command("initdb").args(arguments)).await;
        cluster.start().await;
        cluster
    }

    pub async fn start(&self) {
        let options = format!(
            "-p {} -c listen_addresses=127.0.0.1 -c unix_socket_directories=",
            self.port
        );
        run_command(self.build_command("pg_ctl").args([
            "start",
            "--log=server.log",
            "-o",
            &options,
        ]))
        .await;
    }

    /// `mode` is `fast` for a clean shutdown, or `immediate` for a crash.
    pub async fn stop(&self, mode: &str) {
        run_command(self.build_command("pg_ctl").args(["stop", "--mode", mode])).await;
    }

    fn build_command(&self, program: &str) -> Command {
        let mut command = Command::new(self.binary_directory.join(program));
        command
            .current_dir(&self.data_directory)
            .env("PGDATA", self.data_directory.path());
        if self.is_root {
            command.uid(UNPRIVILEGED_ID).gid(UNPRIVILEGED_ID);
        }
        command
    }
}

impl Drop for Cluster {
    fn drop(&mut self) {
        // Fails when the test has left the cluster stopped.
        let _ = self
            .build_command("pg_ctl")
            .args(["stop", "--mode=immediate"])
            .output();
    }
}
