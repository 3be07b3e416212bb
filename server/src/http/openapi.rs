//! The OpenAPI document, from which the app's API types are generated.

use serde_json::{Value, json};
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use super::router::{API_PREFIX, build_api_router};
use crate::error::ErrorBody;

#[derive(OpenApi)]
#[openapi(
    info(title = "Revoir API", description = "The JSON API of the Revoir app."),
    components(schemas(ErrorBody)),
    security(("session" = []))
)]
struct BaseDocument;

/// Renders the contents of `openapi.json`.
pub fn render_openapi_json() -> String {
    let mut base = BaseDocument::openapi();
    base.info.license = None;
    let mut document = json!(
        OpenApiRouter::with_openapi(base)
            .merge(build_api_router())
            .into_openapi()
    );
    document["servers"] = json!([{ "url": API_PREFIX }]);
    document["components"]["securitySchemes"] =
        json!({ "session": { "type": "http", "scheme": "bearer" } });

    let paths = document["paths"]
        .as_object_mut()
        .into_iter()
        .flat_map(|paths| paths.values_mut());
    for path in paths.filter_map(Value::as_object_mut) {
        path.values_mut().for_each(add_common_errors);
    }
    format!("{document:#}\n")
}

/// Adds the errors that extractors and middleware produce, so that handlers declare only theirs.
fn add_common_errors(operation: &mut Value) {
    let has_body = operation.get("requestBody").is_some();
    let has_parameters = operation.get("parameters").is_some();
    let has_input = has_body || has_parameters;
    // Only public operations override the document's security requirement.
    let requires_session = operation.get("security").is_none();

    let errors = [
        ("400", "The request is malformed", has_input),
        (
            "401",
            "The session is invalid or expired, or the account is deleted",
            requires_session,
        ),
        (
            "404",
            "The resource does not exist in this account",
            has_parameters,
        ),
        ("408", "The request timed out", true),
        ("413", "The request body is too large", has_body),
        ("422", "A field is invalid", has_input),
        ("500", "Internal error", true),
        ("503", "A required service is unavailable", true),
    ];
    for (status, description, applies) in errors {
        if applies && operation["responses"].get(status).is_none() {
            operation["responses"][status] = json!({
                "description": description,
                "content": {
                    "application/json": { "schema": { "$ref": "#/components/schemas/ErrorBody" } }
                }
            });
        }
    }
}
