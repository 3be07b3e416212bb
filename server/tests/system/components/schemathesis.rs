//! Generated requests get no 5xx status and no response that `openapi.json` does not document.

use std::sync::Arc;

use tempfile::TempDir;

use super::{build_component_command, get_repository_path};
use crate::helpers::TestServer;
use crate::support::*;

#[path = "../../../dev/fake_apple.rs"]
mod fake_apple;

const CHECKS: &str = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance";

/// Operations that remove the session or the item which the other operations need.
const DESTRUCTIVE_OPERATIONS: &str = "^(sign_out|delete_account|delete_item)$";

/// `filter_option` includes or excludes [`DESTRUCTIVE_OPERATIONS`].
async fn run_schemathesis(filter_option: &str) {
    // Every service has a fake, so that no route responds with 503 for lack of configuration.
    let server = TestServer::start_with(|_, adapters| {
        adapters.apple = Some(Arc::new(fake_apple::FakeApple))
    })
    .await;
    let owner = Owner::sign_up(&server.client).await;
    let scan = Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();

    // Generated ids would end every request at 404, before the handler's own logic.
    let working_directory = TempDir::new().unwrap();
    let configuration = [
        ("^/items/", owner.item_id),
        ("^/scans/", scan.id.to_string()),
    ]
    .map(|(path, id)| {
        format!(
            "[[operations]]\ninclude-path-regex = '{path}'\nparameters = {{ 'path.id' = '{id}' }}\n"
        )
    });
    std::fs::write(
        working_directory.path().join("schemathesis.toml"),
        configuration.concat(),
    )
    .unwrap();

    let report = run_command(
        build_component_command("schemathesis")
            .current_dir(&working_directory)
            .arg("run")
            .arg(get_repository_path("server/openapi.json"))
            .args(["--url", &format!("{}/api/v1", server.client.origin)])
            .args([
                "--header",
                &format!("Authorization: Bearer {}", owner.client.token.unwrap()),
            ])
            .args([filter_option, DESTRUCTIVE_OPERATIONS, "--checks", CHECKS])
            .args(["--phases=coverage,fuzzing", "--max-examples=25", "--seed=1"])
            .args([
                "--request-timeout=60",
                "--suppress-health-check=all",
                "--no-color",
            ]),
    )
    .await;
    println!("{report}");
}

#[tokio::test]
async fn operations_conform_to_the_document() {
    run_schemathesis("--exclude-operation-id-regex").await;
}

#[tokio::test]
async fn destructive_operations_conform_to_the_document() {
    run_schemathesis("--include-operation-id-regex").await;
}
