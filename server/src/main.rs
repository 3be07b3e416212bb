use std::process::ExitCode;

use clap::{Parser, Subcommand};
use revoir_server::adapters::Adapters;
use revoir_server::config::{Config, Environment};
use revoir_server::server::Server;
use revoir_server::tags::{TagCode, release_tag};
use revoir_server::{database, telemetry};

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
    /// Unlink a tag from its item, so that any account can claim it
    ReleaseTag {
        /// The code on the tag, such as AAA-7K2Q
        tag_code: TagCode,
    },
}

#[tokio::main]
async fn main() -> ExitCode {
    let arguments = Arguments::parse();
    telemetry::init_logging("warn,revoir_server=info");
    let environment = Environment::from_process();
    let result = match arguments.command.unwrap_or(Command::Serve) {
        Command::Serve => run_server(&environment).await,
        Command::ReleaseTag { tag_code } => run_tag_release(&environment, tag_code).await,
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

async fn run_tag_release(environment: &Environment, tag_code: TagCode) -> anyhow::Result<()> {
    let mut connection =
        database::open_connection(&environment.parse_required("DATABASE_URL")?).await?;
    let owner_id = release_tag(&mut connection, &tag_code).await?;
    println!("released {} from account {owner_id}", tag_code.as_str());
    Ok(())
}
