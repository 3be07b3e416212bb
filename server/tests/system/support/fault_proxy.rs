use std::net::SocketAddr;

use tokio::io::{self, AsyncWriteExt};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use crate::helpers::wait_until;

#[derive(Clone, Copy, Debug)]
pub enum Fault {
    /// Closes each connection at once.
    Down,
    /// Reads requests and never responds.
    Stalled,
    /// Responds with bytes that belong to no protocol.
    Garbage,
    /// Responds with HTTP 200 and an HTML body, as a misrouted proxy would.
    UnexpectedPage,
}

/// A TCP proxy in front of an outside service. It starts with [`Fault::Down`].
pub struct FaultProxy {
    address: SocketAddr,
    behaviour: watch::Sender<Behaviour>,
    connection_count: watch::Receiver<usize>,
}

#[derive(Clone, Copy)]
enum Behaviour {
    Fail(Fault),
    Forward(SocketAddr),
}

impl FaultProxy {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let (behaviour, current_behaviour) = watch::channel(Behaviour::Fail(Fault::Down));
        let (counter, connection_count) = watch::channel(0);
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(handle_connection(stream, current_behaviour.clone()));
                counter.send_modify(|count| *count += 1);
            }
        });
        Self {
            address,
            behaviour,
            connection_count,
        }
    }

    pub fn build_url(&self, scheme: &str) -> String {
        format!("{scheme}://{}", self.address)
    }

    /// Closes forwarded connections, and applies `fault` to new ones.
    pub fn set_fault(&self, fault: Fault) {
        self.behaviour.send_replace(Behaviour::Fail(fault));
    }

    /// Ends the fault for new connections.
    pub fn forward_to(&self, service: SocketAddr) {
        self.behaviour.send_replace(Behaviour::Forward(service));
    }

    pub async fn wait_for_connection(&self) {
        wait_until("the server connects", async || {
            (*self.connection_count.borrow() > 0).then_some(())
        })
        .await;
    }
}

async fn handle_connection(
    mut stream: TcpStream,
    mut behaviour: watch::Receiver<Behaviour>,
) -> io::Result<()> {
    let initial_behaviour = *behaviour.borrow_and_update();
    let response: &[u8] = match initial_behaviour {
        Behaviour::Forward(service) => {
            let mut upstream = TcpStream::connect(service).await?;
            return tokio::select! {
                result = io::copy_bidirectional(&mut stream, &mut upstream) => result.map(drop),
                _ = behaviour.changed() => Ok(()),
            };
        }
        Behaviour::Fail(Fault::Down) => return Ok(()),
        Behaviour::Fail(Fault::Stalled) => b"",
        Behaviour::Fail(Fault::Garbage) => b"\x00\x01\x02 garbage\r\n\r\n",
        Behaviour::Fail(Fault::UnexpectedPage) => {
            stream.readable().await?;
            b"HTTP/1.1 200 OK\r\nconnection: close\r\ncontent-length: 13\r\n\r\n<html></html>"
        }
    };
    stream.write_all(response).await?;
    io::copy(&mut stream, &mut io::sink()).await.map(drop)
}
