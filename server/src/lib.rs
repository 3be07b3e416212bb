//! The Revoir server: the app's JSON API, the public finder pages and the background jobs.

pub mod account;
pub mod adapters;
pub mod auth;
pub mod claims;
pub mod config;
pub mod database;
pub mod error;
pub mod flights;
pub mod http;
pub mod identifier;
pub mod items;
pub mod jobs;
pub mod live;
pub mod localisation;
pub mod mail;
pub mod messages;
pub mod photos;
pub mod rate_limit;
pub mod scans;
pub mod server;
pub mod service;
pub mod state;
pub mod tags;
pub mod telemetry;
pub mod text;
pub mod tracker;
