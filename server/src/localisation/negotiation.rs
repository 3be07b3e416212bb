//! `Accept-Language` negotiation. fluent-langneg ignores q-values.

use super::Locale;

/// Bounds the work for an oversized header.
const MAX_RANGE_COUNT: usize = 32;

/// Returns the supported locale with the highest q-value, and the earliest one among equals.
///
/// Only the primary subtag is compared, so `pt-PT` and `zh-TW` get the closest text that exists.
pub fn negotiate_locale(accept_language: &str) -> Option<Locale> {
    accept_language
        .split(',')
        .take(MAX_RANGE_COUNT)
        .filter_map(parse_range)
        .reduce(|best, next| if next.1 > best.1 { next } else { best })
        .map(|(locale, _)| locale)
}

/// Returns `None` for an unsupported language, a malformed q-value, and `q=0` ("not acceptable").
fn parse_range(range: &str) -> Option<(Locale, f32)> {
    let (tag, weight) = range.split_once(';').unwrap_or((range, "q=1"));
    let quality: f32 = weight
        .trim()
        .strip_prefix(['q', 'Q'])?
        .strip_prefix('=')?
        .parse()
        .ok()?;
    let language = tag.trim().split(['-', '_']).next()?;
    let locale = Locale::ALL.into_iter().find(|locale| {
        locale
            .get_code()
            .language
            .as_str()
            .eq_ignore_ascii_case(language)
    })?;
    (quality > 0.0 && quality <= 1.0).then_some((locale, quality))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn highest_quality_wins_regardless_of_order() {
        assert_eq!(
            negotiate_locale("en;q=0.5, ja;q=0.9"),
            Some(Locale::Japanese)
        );
    }

    #[test]
    fn earliest_range_wins_among_equal_qualities() {
        assert_eq!(negotiate_locale("de,fr"), Some(Locale::German));
    }

    #[test]
    fn unsupported_language_is_skipped() {
        assert_eq!(
            negotiate_locale("pl-PL,pl;q=0.9,it;q=0.1"),
            Some(Locale::Italian)
        );
    }

    #[test]
    fn region_script_and_case_are_ignored() {
        assert_eq!(
            negotiate_locale("ZH-Hans-CN"),
            Some(Locale::SimplifiedChinese)
        );
    }

    #[test]
    fn zero_or_malformed_quality_excludes_a_language() {
        assert_eq!(negotiate_locale("fr;q=0, de;q=NaN, es;q=7, it;x"), None);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn no_later_range_overrides_a_first_choice(suffix in "(fr|ja|[,;=.]|q=|NaN|[0-9]|\\PC){0,40}") {
            prop_assert_eq!(negotiate_locale(&format!("ko,{suffix}")), Some(Locale::Korean));
        }
    }
}
