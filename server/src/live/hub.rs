//! Routes notifications to this instance's subscribers.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use futures_util::{Stream, StreamExt, stream};
use tokio::sync::broadcast::error::RecvError;
use tokio::sync::broadcast::{self};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::notification::{Collection, Notification};

/// A subscriber that falls further behind gets `LiveEvent::Resync` instead of the events.
const EVENT_BUFFER_CAPACITY: usize = 16;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum LiveEvent {
    Changed(Collection),
    /// One of the owner's sessions was revoked, not necessarily the subscriber's.
    SessionRevoked,
    /// Events may have been missed, so the subscriber must read everything again.
    Resync,
}

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Topic {
    Owner(Uuid),
    Scan(Uuid),
}

type Senders = HashMap<Topic, broadcast::Sender<LiveEvent>>;

#[derive(Clone)]
pub struct LiveHub {
    senders: Arc<Mutex<Senders>>,
    shutdown: CancellationToken,
}

impl LiveHub {
    /// Every subscription ends when `shutdown` is cancelled.
    pub fn new(shutdown: CancellationToken) -> Self {
        Self {
            senders: Arc::default(),
            shutdown,
        }
    }

    pub fn subscribe_to_owner(&self, owner_id: Uuid) -> impl Stream<Item = LiveEvent> + use<> {
        self.subscribe(Topic::Owner(owner_id))
    }

    pub fn subscribe_to_scan(&self, scan_id: Uuid) -> impl Stream<Item = LiveEvent> + use<> {
        self.subscribe(Topic::Scan(scan_id))
    }

    fn subscribe(&self, topic: Topic) -> impl Stream<Item = LiveEvent> + use<> {
        let receiver = self
            .lock_senders()
            .entry(topic)
            .or_insert_with(|| broadcast::Sender::new(EVENT_BUFFER_CAPACITY))
            .subscribe();
        stream::unfold(receiver, |mut receiver| async move {
            match receiver.recv().await {
                Ok(event) => Some((event, receiver)),
                Err(RecvError::Lagged(_)) => Some((LiveEvent::Resync, receiver.resubscribe())),
                Err(RecvError::Closed) => None,
            }
        })
        .take_until(self.shutdown.clone().cancelled_owned())
    }

    pub(super) fn dispatch_notification(&self, notification: Notification) {
        match notification {
            Notification::CollectionChanged {
                owner_id,
                collection,
            } => {
                self.send_event(Topic::Owner(owner_id), LiveEvent::Changed(collection));
            }
            Notification::ScanChanged { owner_id, scan_id } => {
                let event = LiveEvent::Changed(Collection::Scans);
                self.send_event(Topic::Owner(owner_id), event);
                self.send_event(Topic::Scan(scan_id), event);
            }
            Notification::SessionRevoked { owner_id } => {
                self.send_event(Topic::Owner(owner_id), LiveEvent::SessionRevoked);
            }
        }
    }

    pub(super) fn request_resync(&self) {
        self.lock_senders()
            .retain(|_, sender| sender.send(LiveEvent::Resync).is_ok());
    }

    pub(super) fn remove_unused_topics(&self) {
        self.lock_senders()
            .retain(|_, sender| sender.receiver_count() > 0);
    }

    fn send_event(&self, topic: Topic, event: LiveEvent) {
        if let Some(sender) = self.lock_senders().get(&topic) {
            // Sending fails only when the topic has no subscriber left.
            sender.send(event).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, Senders> {
        self.senders
            .lock()
            .expect("no code panics while it holds the senders lock")
    }
}

#[cfg(test)]
mod tests {
    use std::pin::pin;

    use super::*;

    #[tokio::test]
    async fn subscriber_that_overflows_its_buffer_gets_a_resync() {
        let hub = LiveHub::new(CancellationToken::new());
        let owner_id = Uuid::new_v4();
        let mut events = pin!(hub.subscribe_to_owner(owner_id));

        for _ in 0..=EVENT_BUFFER_CAPACITY {
            hub.dispatch_notification(Notification::SessionRevoked { owner_id });
        }

        assert_eq!(events.next().await, Some(LiveEvent::Resync));
    }

    #[test]
    fn topic_without_subscribers_is_removed() {
        let hub = LiveHub::new(CancellationToken::new());
        let _active_subscription = hub.subscribe_to_scan(Uuid::new_v4());
        drop(hub.subscribe_to_scan(Uuid::new_v4()));

        hub.remove_unused_topics();

        assert_eq!(hub.lock_senders().len(), 1);
    }
}
