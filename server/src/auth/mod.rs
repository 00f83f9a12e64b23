//! Device credentials and session tokens.

mod routes;
mod secret;
mod session;
mod token;

pub use routes::build_routes;
pub use secret::SecretHasher;
pub use session::{ProSession, Session, authenticate_token};
pub use token::TokenSigner;
