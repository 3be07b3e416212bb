//! Black-box tests. Each test starts a server on its own port and PostgreSQL database.

#[path = "../fakes/mod.rs"]
mod fakes;
mod helpers;

mod account;
mod auth;
mod configuration;
mod finder;
mod identifiers;
mod notifications;
mod openapi;
mod owner;
mod release_tag;
mod requests;
