use std::net::TcpListener;
use std::process::{Child, Command, ExitStatus, Stdio};
use std::sync::atomic::{AtomicU16, Ordering};

use tempfile::NamedTempFile;

use crate::helpers::wait_until;

/// Below the ephemeral range, so that no outgoing connection takes a port before its program starts.
static NEXT_PORT: AtomicU16 = AtomicU16::new(21000);

/// Returns a free port, for a program that cannot listen on port 0.
pub fn allocate_port() -> u16 {
    std::iter::repeat_with(|| NEXT_PORT.fetch_add(1, Ordering::Relaxed))
        .take(100)
        .find(|port| TcpListener::bind(("127.0.0.1", *port)).is_ok())
        .expect("no free port")
}

/// Runs `command` to completion, asserts that it succeeds, and returns its output.
pub async fn run_command(command: &mut Command) -> String {
    let mut process = ChildProcess::spawn(command);
    let status = loop {
        match process.child.try_wait().unwrap() {
            Some(status) => break status,
            None => tokio::time::sleep(std::time::Duration::from_millis(25)).await,
        }
    };
    assert!(
        status.success(),
        "{:?} failed: {status}",
        command.get_program()
    );
    process.read_output()
}

/// A process that is killed on drop. Its output is printed if the test fails.
pub struct ChildProcess {
    child: Child,
    output: NamedTempFile,
}

impl ChildProcess {
    pub fn spawn(command: &mut Command) -> Self {
        let output = NamedTempFile::new().unwrap();
        let child = command
            .stdin(Stdio::null())
            .stdout(output.as_file().try_clone().unwrap())
            .stderr(output.as_file().try_clone().unwrap())
            .spawn()
            .unwrap_or_else(|error| panic!("cannot start {:?}: {error}", command.get_program()));
        Self { child, output }
    }

    pub fn get_id(&self) -> u32 {
        self.child.id()
    }

    /// Standard output and standard error so far.
    pub fn read_output(&self) -> String {
        String::from_utf8_lossy(&std::fs::read(&self.output).unwrap()).into_owned()
    }

    /// `signal` is a name without its prefix, such as `TERM`.
    pub async fn send_signal(&self, signal: &str) {
        run_command(Command::new("kill").args(["-s", signal, &self.get_id().to_string()])).await;
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the process exits", async || self.child.try_wait().unwrap()).await
    }
}

impl Drop for ChildProcess {
    fn drop(&mut self) {
        // These fail only when the process has already exited.
        let _ = self.child.kill();
        let _ = self.child.wait();
        if std::thread::panicking() {
            eprintln!(
                "output of process {}:\n{}",
                self.get_id(),
                self.read_output()
            );
        }
    }
}
