//! The accept loop. `axum::serve` has neither a header timeout nor a connection limit.

use std::net::SocketAddr;
use std::pin::pin;
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::extract::{ConnectInfo, Request};
use axum::serve::Listener;
use hyper::body::Incoming;
use hyper::server::conn::http1;
use hyper::service::service_fn;
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;
use tower::ServiceExt;

use crate::state::AppState;

/// Also closes idle keep-alive connections.
const HEADER_TIMEOUT: Duration = Duration::from_secs(15);
const MAX_HEADER_BYTES: usize = 64 * 1024;

/// Accepts connections until shutdown. Each connection runs in `state.tasks`.
pub async fn serve_connections(mut listener: TcpListener, router: Router, state: &AppState) {
    let permits = Arc::new(Semaphore::new(state.config.max_connection_count as usize));
    // `Listener::accept` retries after errors such as running out of file descriptors.
    while let Some((stream, peer)) = state
        .shutdown
        .run_until_cancelled(Listener::accept(&mut listener))
        .await
    {
        let Ok(permit) = permits.clone().try_acquire_owned() else {
            tracing::warn!("connection refused: MAX_CONNECTION_COUNT reached");
            continue;
        };
        let connection =
            serve_connection(stream, peer, router.clone(), state.shutdown.child_token());
        state.tasks.spawn(async move {
            if let Err(error) = connection.await {
                tracing::debug!(%error, "connection failed");
            }
            drop(permit);
        });
    }
}

async fn serve_connection(
    stream: TcpStream,
    peer: SocketAddr,
    router: Router,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    stream.set_nodelay(true)?;
    let service = service_fn(move |mut request: Request<Incoming>| {
        request.extensions_mut().insert(ConnectInfo(peer));
        router.clone().oneshot(request)
    });
    let connection = http1::Builder::new()
        .timer(TokioTimer::new())
        .header_read_timeout(HEADER_TIMEOUT)
        .max_buf_size(MAX_HEADER_BYTES)
        .serve_connection(TokioIo::new(stream), service)
        .with_upgrades();

    let mut connection = pin!(connection);
    if let Some(result) = shutdown.run_until_cancelled(connection.as_mut()).await {
        return Ok(result?);
    }
    connection.as_mut().graceful_shutdown();
    Ok(connection.await?)
}
