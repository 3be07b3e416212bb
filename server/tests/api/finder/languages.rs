use std::collections::{BTreeSet, HashSet};
use std::fs;

use reqwest::Method;
use revoir_server::localisation::Locale;
use serde_json::json;

use super::{age_scans, start_with_tagged_item};

const PAGE_BUDGET_BYTES: usize = 10_000;
const ITEM_TYPES: [&str; 7] = [
    "suitcase", "bag", "bike", "scooter", "backpack", "camera", "other",
];
const COLOURS: [&str; 12] = [
    "black", "grey", "white", "beige", "brown", "red", "orange", "yellow", "green", "blue",
    "purple", "pink",
];

fn list_message_ids(locale: Locale, file_name: &str) -> BTreeSet<String> {
    let source = fs::read_to_string(format!("locales/{}/{file_name}", locale.get_code())).unwrap();
    let definitions = source
        .lines()
        .filter(|line| line.starts_with(char::is_alphabetic));
    definitions
        .map(|line| line.split(' ').next().unwrap().to_owned())
        .collect()
}

fn format_item_title(locale: Locale, item_type: &str, colour: &str) -> String {
    locale.format_text(
        "item-with-colour",
        &[("type", item_type), ("colour", colour)],
    )
}

#[test]
fn every_finder_message_exists_in_every_language() {
    let expected_ids = list_message_ids(Locale::English, "finder.ftl");

    for locale in Locale::ALL {
        assert_eq!(
            list_message_ids(locale, "finder.ftl"),
            expected_ids,
            "{locale:?}"
        );
        for id in &expected_ids {
            assert_ne!(&locale.get_text(id), id, "{locale:?}");
        }
    }
}

#[test]
fn every_push_and_mail_message_exists_in_french() {
    for file_name in ["account.ftl", "notifications.ftl"] {
        assert_eq!(
            list_message_ids(Locale::French, file_name),
            list_message_ids(Locale::English, file_name)
        );
    }
}

#[test]
fn templates_use_only_defined_messages() {
    let defined_ids = list_message_ids(Locale::English, "finder.ftl");
    let templates = fs::read_dir("templates")
        .unwrap()
        .filter_map(|entry| fs::read_to_string(entry.unwrap().path()).ok());
    let source: String = templates.collect();

    let used_ids: BTreeSet<_> = source
        .split("get_text(\"")
        .skip(1)
        .map(|rest| rest.split('"').next().unwrap().to_owned())
        .collect();

    assert!(!used_ids.is_empty());
    assert_eq!(used_ids.difference(&defined_ids).next(), None);
}

#[test]
fn every_type_and_colour_has_a_distinct_title_in_every_language() {
    for locale in Locale::ALL {
        let mut titles = HashSet::new();
        for item_type in ITEM_TYPES {
            titles.insert(locale.format_text("item-without-colour", &[("type", item_type)]));
            titles.extend(COLOURS.map(|colour| format_item_title(locale, item_type, colour)));
        }
        assert_eq!(
            titles.len(),
            ITEM_TYPES.len() * (COLOURS.len() + 1),
            "{locale:?}"
        );
    }
}

#[test]
fn colour_agrees_with_the_gender_of_the_type() {
    for (locale, item_type, expected) in [
        (Locale::French, "suitcase", "Valise blanche"),
        (Locale::French, "bike", "Vélo blanc"),
        (Locale::German, "suitcase", "Weißer Koffer"),
        (Locale::German, "bike", "Weißes Fahrrad"),
        (Locale::Dutch, "other", "Wit voorwerp"),
        (Locale::Arabic, "bag", "حقيبة بيضاء"),
        (Locale::Japanese, "bike", "白い自転車"),
    ] {
        assert_eq!(format_item_title(locale, item_type, "white"), expected);
    }
}

#[tokio::test]
async fn page_follows_accept_language_and_falls_back_to_english() {
    let (server, item, _) = start_with_tagged_item().await;

    for (accept_language, expected) in [
        ("fr-CA,en;q=0.8", "lang=\"fr\" dir=\"ltr\""),
        ("en;q=0.2,ar-EG", "lang=\"ar\" dir=\"rtl\""),
        ("zh-CN", "lang=\"zh-Hans\" dir=\"ltr\""),
        ("pl", "lang=\"en\" dir=\"ltr\""),
    ] {
        let finder = server
            .create_finder()
            .with_header("accept-language", accept_language);
        finder
            .get_page(&item.tag_path)
            .await
            .assert_contains(&format!("<html {expected}>"));
    }
}

#[tokio::test]
async fn language_link_keeps_the_scan_without_cookie_or_merge_window() {
    let (server, item, finder) = start_with_tagged_item().await;
    let tag_page = finder.get_page(&item.tag_path).await;
    let first_link = tag_page.find_between("<a href=\"", "\"").unwrap();
    let german_link = first_link.replace("&#38;lang=en", "&lang=de");
    age_scans(&server, 3600).await;

    let german_page = server.create_finder().get_page(&german_link).await;

    german_page.assert_contains("Blauer Koffer");
    german_page.assert_omits("class=\"note confirmation\"");
    assert_eq!(
        german_page.get_form_action(),
        tag_page.get_form_action() + "?lang=de"
    );
    assert_eq!(item.list_scans().await.len(), 1);
}

#[tokio::test]
async fn chosen_language_is_kept_after_sending() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let action = finder
        .get_page(&format!("{}?lang=tr", item.tag_path))
        .await
        .get_form_action();

    let redirect = finder
        .post_form(&action, &[("preset", "with_finder")])
        .await;

    finder
        .get_page(redirect.get_header("location"))
        .await
        .assert_contains("<p>Eşya bende</p>");
}

#[tokio::test]
async fn fullest_pages_fit_the_budget_in_every_language() {
    let (server, item, finder) = start_with_tagged_item().await;
    item.share_contacts().await;
    item.report_lost().await;
    item.update_item(json!({ "type": "backpack" })).await;
    let conversation_path = finder.scan_tag(&item.code).await;
    finder
        .send_message(
            &conversation_path,
            "It is at the baggage office, Terminal 2F.",
        )
        .await;
    item.reply_to_latest_scan(json!({ "preset": "keep_it_safe" }))
        .await;
    age_scans(&server, 3600).await;

    for locale in Locale::ALL {
        for path in [&item.tag_path, &conversation_path, "/", "/t/AAA-0000"] {
            let request =
                finder.build_request(Method::GET, &format!("{path}?lang={}", locale.get_code()));
            let response = request
                .header("accept-encoding", "gzip")
                .send()
                .await
                .unwrap();
            let size = response.bytes().await.unwrap().len();
            assert!(
                size <= PAGE_BUDGET_BYTES,
                "{path} in {locale:?} has {size} bytes"
            );
        }
    }
}
