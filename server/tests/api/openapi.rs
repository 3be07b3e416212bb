use revoir_server::http::render_openapi_json;

#[test]
fn committed_document_is_current() {
    let is_current = include_str!("../../openapi.json") == render_openapi_json();

    assert!(is_current, "openapi.json is stale: run `npm run generate`");
}
