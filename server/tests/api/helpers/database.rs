use revoir_server::database::open_connection;
use sqlx::{AssertSqlSafe, Executor};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432";

/// An empty database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("revoir_test_{}", Uuid::new_v4().simple());
        execute_statement(format!("CREATE DATABASE {name}")).await;
        Self {
            url: build_database_url(&name),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // DROP DATABASE waits for connections that are still authenticating, and those need the
        // test's runtime. A blocking task leaves it free, and it awaits a started one at shutdown.
        let (start_sender, start_receiver) = std::sync::mpsc::channel();
        tokio::task::spawn_blocking(move || {
            start_sender.send(()).ok();
            let mut builder = tokio::runtime::Builder::new_current_thread();
            let runtime = builder.enable_all().build().unwrap();
            runtime.block_on(execute_statement(statement));
        });
        start_receiver.recv().ok();
    }
}

fn build_database_url(name: &str) -> String {
    let url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&url).expect("DATABASE_URL is not a URL");
    url.set_path(name);
    url.into()
}

async fn execute_statement(statement: String) {
    let options = build_database_url("postgres").parse().unwrap();
    let mut connection = open_connection(&options).await.unwrap();
    connection.execute(AssertSqlSafe(statement)).await.unwrap();
}
