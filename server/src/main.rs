use std::process::ExitCode;

use clap::{Parser, Subcommand};
use revoir_server::adapters::Adapters;
use revoir_server::config::{Config, Environment};
use revoir_server::server::Server;
use revoir_server::telemetry;

// glibc's allocator retains hundreds of megabytes after password hashing.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Revoir server. It is configured through environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Migrate the database, then serve HTTP and run jobs (the default)
    Serve,
}

#[tokio::main]
async fn main() -> ExitCode {
    let arguments = Arguments::parse();
    telemetry::init_logging();
    let environment = Environment::from_process();
    let result = match arguments.command.unwrap_or(Command::Serve) {
        Command::Serve => run_server(&environment).await,
    };
    telemetry::report_exit(result)
}

async fn run_server(environment: &Environment) -> anyhow::Result<()> {
    let config = Config::from_environment(environment)?;
    config.require_secure_public_url()?;
    let adapters = Adapters::from_environment(environment)?;
    let server = Server::bind(config, adapters).await?;
    server.run_until_signal().await
}
