//! Fakes of outside services. Those that the dev entry also hands in are defined in `dev/`.

#[path = "../../dev/fake_mailer.rs"]
mod fake_mailer;
#[path = "../../dev/fake_push_gateway.rs"]
mod fake_push_gateway;
mod flight_source;

pub use fake_mailer::FakeMailer;
pub use fake_push_gateway::FakePushGateway;
pub use flight_source::FakeFlightSource;
