//! Tests of the production binary as a real process on loopback.
//!
//! `npm run test:faults` runs `faults`, and `npm run test:components` runs `components`.

#[allow(
    dead_code,
    unused_imports,
    reason = "shared with the API tests, which use all of it"
)]
#[path = "../fakes/mod.rs"]
mod fakes;
#[allow(
    dead_code,
    unused_imports,
    reason = "shared with the API tests, which use all of it"
)]
#[path = "../api/helpers/mod.rs"]
mod helpers;

mod components;
mod faults;
mod support;
