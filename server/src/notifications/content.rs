//! The wording of pushes and emails, in the owner's language.

use super::scan_state::{Device, ScanState};
use super::{Push, PushUrgency};
use crate::localisation::Locale;
use crate::mail::Mail;

pub fn build_push(scan: &ScanState, device: &Device, is_silent: bool) -> Push {
    let locale = Locale::from(scan.language);
    let (urgency, collapse_id) = match (is_silent, scan.is_item_lost) {
        (true, _) => (PushUrgency::Silent, scan.item_id),
        (false, true) => (PushUrgency::High, scan.id),
        (false, false) => (PushUrgency::Normal, scan.id),
    };
    Push {
        token: device.token.clone(),
        platform: device.platform,
        title: format_title(scan),
        body: format_message(scan).unwrap_or_else(|| locale.get_text("scan-body-without-message")),
        urgency,
        collapse_id,
        scan_id: scan.id,
        item_id: scan.item_id,
    }
}

pub fn build_alert_email(scan: &ScanState, recipient: String) -> Mail {
    let locale = Locale::from(scan.language);
    let title = format_title(scan);
    let mut paragraphs = vec![format!("{title}.")];
    if let Some(message) = format_message(scan) {
        // Quoted, so that a stranger's words cannot pass for the service's own.
        let quotation = message.replace('\n', "\n> ");
        paragraphs.push(format!(
            "{}\n> {quotation}",
            locale.get_text("alert-email-message")
        ));
    }
    paragraphs.push(locale.get_text("alert-email-footer"));
    Mail {
        to: recipient,
        subject: title,
        body: paragraphs.join("\n\n"),
    }
}

fn format_title(scan: &ScanState) -> String {
    let message_id = if scan.has_location {
        "scan-title-with-location"
    } else {
        "scan-title"
    };
    let item_name = scan.item_name.replace(char::is_control, " ");
    Locale::from(scan.language).format_text(message_id, &[("itemName", &item_name)])
}

fn format_message(scan: &ScanState) -> Option<String> {
    let locale = Locale::from(scan.language);
    let preset_text = scan
        .message_preset
        .map(|preset| locale.get_preset_text(&preset));
    let parts = preset_text.into_iter().chain(scan.message_text.clone());
    parts.reduce(|preset_text, text| format!("{preset_text}\n{text}"))
}
