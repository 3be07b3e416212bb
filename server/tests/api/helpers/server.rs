use std::sync::Arc;

use revoir_server::adapters::Adapters;
use revoir_server::config::{Config, Environment};
use revoir_server::mail::Mail;
use revoir_server::notifications::Push;
use revoir_server::photos::DirectoryPhotoStore;
use revoir_server::server::Server;
use revoir_server::state::AppState;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::net::TcpListener;
use uuid::Uuid;

use super::{ApiClient, Finder, TestDatabase, wait_until};
use crate::fakes::*;

/// A server inside the test's process, with its own port, database and fakes.
pub struct TestServer {
    /// A client without a session.
    pub client: ApiClient,
    pub state: AppState,
    pub pool: PgPool,
    pub flight_source: Arc<FakeFlightSource>,
    pub photo_directory: TempDir,
    pub mailer: Arc<FakeMailer>,
    pub push_gateway: Arc<FakePushGateway>,
    _database: TestDatabase,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    /// `customize` may change the configuration and replace adapters.
    pub async fn start_with(customize: impl FnOnce(&mut Config, &mut Adapters)) -> Self {
        let database = TestDatabase::create().await;
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let origin = format!("http://{}", listener.local_addr().unwrap());

        let mut environment = Environment::default();
        environment.set("DATABASE_URL", &database.url);
        environment.set("DATABASE_POOL_SIZE", "6");
        environment.set("PUBLIC_URL", &origin);
        environment.set("SESSION_SECRET", "test-only-session-secret-0123456789");
        environment.set("TRUSTED_PROXY_COUNT", "1");
        let mut config = Config::from_environment(&environment).unwrap();
        config.database = config.database.options([("synchronous_commit", "off")]);

        let flight_source = Arc::new(FakeFlightSource::default());
        let photo_directory = TempDir::new().unwrap();
        let mailer = Arc::new(FakeMailer::default());
        let push_gateway = Arc::new(FakePushGateway::default());
        let mut adapters = Adapters {
            flight_source: Some(flight_source.clone()),
            photo_store: Arc::new(DirectoryPhotoStore::new(photo_directory.path().to_owned())),
            apple: None,
            mailer: Some(mailer.clone()),
            push_gateway: Some(push_gateway.clone()),
        };
        customize(&mut config, &mut adapters);

        let server = Server::from_listener(listener, config, adapters)
            .await
            .unwrap();
        let state = server.state.clone();
        tokio::spawn(server.run());
        Self {
            client: ApiClient::new(&origin),
            pool: state.pool.clone(),
            state,
            flight_source,
            photo_directory,
            mailer,
            push_gateway,
            _database: database,
        }
    }

    /// Creates an account with a random email address and returns its client.
    pub async fn sign_up(&self) -> ApiClient {
        self.client
            .sign_up_as(&format!("{}@example.com", Uuid::new_v4()))
            .await
    }

    /// Waits for the mail with the 1-based `mail_number`, and returns the code in it.
    pub async fn wait_for_code(&self, mail_number: usize) -> String {
        let mail = self.wait_for_mail(mail_number).await;
        let mut lines = mail[mail_number - 1].body.lines();
        lines
            .find(|line| line.len() == 6)
            .expect("mail has no code")
            .to_owned()
    }

    /// Runs a statement that arranges state which the API cannot, such as elapsed time.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement).execute(&self.pool).await.unwrap();
    }

    pub fn create_finder(&self) -> Finder {
        Finder::new(&self.client.origin)
    }

    /// Waits until no job is queued or running.
    pub async fn wait_for_idle_jobs(&self) {
        wait_until("every job has finished", async || {
            let query = sqlx::query("SELECT FROM apalis.jobs WHERE status <> 'Done' LIMIT 1");
            let unfinished_job = query.fetch_optional(&self.pool).await.unwrap();
            unfinished_job.is_none().then_some(())
        })
        .await;
    }

    /// Waits until at least `count` pushes are sent, and returns all of them.
    pub async fn wait_for_pushes(&self, count: usize) -> Vec<Push> {
        wait_until("the pushes are sent", async || {
            Some(self.push_gateway.get_sent_pushes()).filter(|pushes| pushes.len() >= count)
        })
        .await
    }

    /// Waits until at least `count` mails are sent, and returns all of them.
    pub async fn wait_for_mail(&self, count: usize) -> Vec<Mail> {
        wait_until("the mail is sent", async || {
            Some(self.mailer.get_sent_mail()).filter(|mail| mail.len() >= count)
        })
        .await
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
