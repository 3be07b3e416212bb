//! Fakes of outside services. Those that the dev entry also hands in are defined in `dev/`.

#[path = "../../dev/fake_mailer.rs"]
mod fake_mailer;
mod flight_source;

pub use fake_mailer::FakeMailer;
pub use flight_source::FakeFlightSource;
