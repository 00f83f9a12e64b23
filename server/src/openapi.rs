//! The parts of the OpenAPI document that no single handler declares.

use utoipa::{
    Modify, OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{
    error::ErrorBody,
    events::{EventMessage, EventsHandshake},
};

#[derive(OpenApi)]
#[openapi(
    info(title = "Hushleaf API"),
    components(schemas(ErrorBody, EventMessage, EventsHandshake)),
    security(("sessionToken" = [])),
    modifiers(&SessionTokenScheme),
)]
pub struct ApiDocument;

struct SessionTokenScheme;

impl Modify for SessionTokenScheme {
    fn modify(&self, document: &mut openapi::OpenApi) {
        // The package declares no license, for which utoipa would emit an empty name.
        document.info.license = None;
        document
            .components
            .get_or_insert_default()
            .add_security_scheme(
                "sessionToken",
                SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
            );
    }
}

/// Declares `ErrorBody` as the failure response of every operation.
pub fn add_error_responses(document: &mut openapi::OpenApi) {
    let operations = document
        .paths
        .paths
        .values_mut()
        .flat_map(|path| {
            [
                &mut path.get,
                &mut path.put,
                &mut path.post,
                &mut path.delete,
            ]
        })
        .flatten();
    for operation in operations {
        for (status_range, description) in [
            ("4XX", "The request was refused."),
            ("5XX", "The server failed."),
        ] {
            let response = ResponseBuilder::new().description(description).content(
                "application/json",
                Content::new(Some(Ref::from_schema_name("ErrorBody"))),
            );
            operation
                .responses
                .responses
                .insert(status_range.into(), response.into());
        }
    }
}
