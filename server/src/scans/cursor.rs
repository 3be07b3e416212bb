use std::fmt;
use std::str::FromStr;

use chrono::{DateTime, Utc};
use serde_with::{DeserializeFromStr, SerializeDisplay};
use uuid::Uuid;

/// The sort key of a page's last scan. Unlike an offset, it is unaffected by new scans.
#[derive(Clone, Copy, Debug, PartialEq, Eq, SerializeDisplay, DeserializeFromStr)]
pub struct ScanCursor {
    pub scanned_at: DateTime<Utc>,
    pub id: Uuid,
}

#[derive(Debug, thiserror::Error)]
#[error("cursor must be the nextCursor of an earlier response")]
pub struct InvalidCursor;

impl fmt::Display for ScanCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{}_{}",
            self.scanned_at.timestamp_micros(),
            self.id.simple()
        )
    }
}

impl FromStr for ScanCursor {
    type Err = InvalidCursor;

    fn from_str(input: &str) -> Result<Self, Self::Err> {
        let (microseconds, id) = input.split_once('_').ok_or(InvalidCursor)?;
        let scanned_at = microseconds
            .parse()
            .ok()
            .filter(|&microseconds| microseconds >= 0)
            .and_then(DateTime::from_timestamp_micros)
            .ok_or(InvalidCursor)?;
        Ok(Self {
            scanned_at,
            id: id.parse().map_err(|_| InvalidCursor)?,
        })
    }
}
