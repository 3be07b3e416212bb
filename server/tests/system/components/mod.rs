//! Tests against real third-party programs, which `.ci/install-components` installs.

mod backup;
mod caddy;
mod installation;
mod mailpit;
mod schemathesis;
mod seaweedfs;

use std::path::{Path, PathBuf};
use std::process::Command;

fn get_repository_path(relative_path: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("..")
        .join(relative_path)
}

/// The environment is empty, so that no proxy setting diverts loopback requests.
fn build_component_command(program: &str) -> Command {
    let path = get_repository_path(".cache/components/bin").join(program);
    assert!(
        path.exists(),
        "{program} is missing: run .ci/install-components"
    );
    let mut command = Command::new(path);
    command.env_clear();
    command
}
