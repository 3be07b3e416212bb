//! Prints the OpenAPI document. `npm run generate` writes it to `openapi.json`.

fn main() {
    print!("{}", revoir_server::http::render_openapi_json());
}
