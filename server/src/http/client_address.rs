use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::ApiError;
use crate::state::AppState;

/// The client's IPv4 address or IPv6 /64 prefix, used as a rate-limit key.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl ClientAddress {
    fn resolve(peer: IpAddr, headers: &HeaderMap, trusted_proxy_count: usize) -> Self {
        let address = find_forwarded_address(headers, trusted_proxy_count).unwrap_or(peer);
        match address.to_canonical() {
            IpAddr::V6(address) => Self(Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into()),
            address => Self(address),
        }
    }
}

/// Each proxy appends one entry, so entries further left are under the client's control.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    let entry = str::from_utf8(entry).ok()?.trim();
    // Some load balancers append the client's port.
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("request has no peer address")?;
        Ok(Self::resolve(
            peer.ip(),
            &parts.headers,
            state.config.trusted_proxy_count,
        ))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(forwarded_for: &str, trusted_proxy_count: usize) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let peer = IpAddr::from([127, 0, 0, 1]);
        ClientAddress::resolve(peer, &headers, trusted_proxy_count)
            .0
            .to_string()
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(resolve_address("192.0.2.1", 0), "127.0.0.1");
    }

    #[test]
    fn entries_are_counted_from_the_right() {
        assert_eq!(
            resolve_address("192.0.2.1, 192.0.2.2, 192.0.2.3", 2),
            "192.0.2.2"
        );
    }

    #[test]
    fn peer_is_used_when_the_header_has_too_few_entries() {
        assert_eq!(resolve_address("192.0.2.1", 2), "127.0.0.1");
    }

    #[test]
    fn port_is_ignored() {
        assert_eq!(resolve_address("192.0.2.1:50000", 1), "192.0.2.1");
    }

    #[test]
    fn ipv6_address_is_reduced_to_its_prefix() {
        assert_eq!(resolve_address("2001:db8:1:2:3:4:5:6", 1), "2001:db8:1:2::");
    }

    #[test]
    fn ipv4_mapped_address_is_treated_as_ipv4() {
        assert_eq!(resolve_address("::ffff:192.0.2.1", 1), "192.0.2.1");
    }
}
