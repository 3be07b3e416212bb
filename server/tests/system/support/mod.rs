mod fault_proxy;
mod finder;
mod live_socket;
mod owner;
mod process;
mod push_gateway;
mod server_process;

pub use fault_proxy::{Fault, FaultProxy};
pub use finder::{Finder, FinderScan};
pub use live_socket::LiveSocket;
pub use owner::{OWNER_EMAIL, Owner, TAG_CODE};
pub use process::{ChildProcess, allocate_port, run_command};
pub use push_gateway::GatewayServer;
pub use server_process::{S3_ACCESS_KEY, S3_SECRET_KEY, ServerProcess};
