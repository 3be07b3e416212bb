//! The parsers of tag codes, receipt numbers and flight numbers. The app's parsers are tested
//! against the same cases.

use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use revoir_server::flights::FlightNumber;
use revoir_server::items::ReceiptNumber;
use revoir_server::tags::TagCode;
use serde_json::Value;

fn parse_tag_code(input: &str) -> Option<String> {
    Some(input.parse::<TagCode>().ok()?.as_str().to_owned())
}

fn parse_receipt_number(input: &str) -> Option<String> {
    Some(input.parse::<ReceiptNumber>().ok()?.as_str().to_owned())
}

fn parse_flight_number(input: &str) -> Option<String> {
    Some(input.parse::<FlightNumber>().ok()?.as_str().to_owned())
}

fn assert_shared_cases(kind: &str, parse: fn(&str) -> Option<String>) {
    let cases: Value =
        serde_json::from_str(include_str!("../../../test/fixtures/input-cases.json")).unwrap();
    for case in cases[kind].as_array().unwrap() {
        let input = case["input"].as_str().unwrap();
        assert_eq!(
            parse(input).as_deref(),
            case["expected"].as_str(),
            "input: {input:?}"
        );
    }
}

fn convert_to_full_width(text: &str) -> String {
    text.chars()
        .map(|character| char::from_u32(u32::from(character) + 0xFEE0).unwrap())
        .collect()
}

#[test]
fn tag_codes_match_the_shared_cases() {
    assert_shared_cases("tagCode", parse_tag_code);
}

#[test]
fn receipt_numbers_match_the_shared_cases() {
    assert_shared_cases("receiptNumber", parse_receipt_number);
}

#[test]
fn flight_numbers_match_the_shared_cases() {
    assert_shared_cases("flightNumber", parse_flight_number);
}

#[test]
fn generated_codes_have_no_look_alike_characters() {
    for _ in 0..200 {
        let code = TagCode::generate_random().to_string();
        assert!(
            !code.contains(['0', 'O', '1', 'I', 'L', '5', 'S', '8', 'B']),
            "code: {code}"
        );
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

    #[test]
    fn tag_code_ignores_case_and_separators(suffix in "[a-zA-Z0-9]{4,8}", separator in "[ \t–—ー-]{0,3}") {
        let input = format!(" aaa{separator}{suffix}\n");
        prop_assert_eq!(parse_tag_code(&input), Some(format!("AAA-{}", suffix.to_uppercase())));
    }

    #[test]
    fn full_width_tag_code_equals_its_ascii_form(code in "AAA-[A-Z0-9]{4,8}") {
        prop_assert_eq!(parse_tag_code(&convert_to_full_width(&code)), Some(code));
    }

    #[test]
    fn receipt_number_keeps_every_digit(groups in prop::collection::vec("[0-9]{2,4}", 2..=5)) {
        prop_assert_eq!(parse_receipt_number(&groups.join(" ")), Some(groups.concat()));
    }

    #[test]
    fn flight_number_drops_leading_zeros(airline in "[A-Z][A-Z0-9]|[0-9][A-Z]", number in 1..=9999) {
        let input = format!("{} {number:04}", airline.to_lowercase());
        prop_assert_eq!(parse_flight_number(&input), Some(format!("{airline}{number}")));
    }

    #[test]
    fn accepted_input_gives_an_ascii_fixed_point(input in "(aaa|AF)?([0-9 a-z-]|\\PC){0,10}") {
        for parse in [parse_tag_code, parse_receipt_number, parse_flight_number] {
            if let Some(canonical) = parse(&input) {
                prop_assert!(canonical.is_ascii());
                prop_assert_eq!(parse(&canonical), Some(canonical));
            }
        }
    }
}
