//! Argon2 hashing of device secrets.

use std::sync::Arc;

use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

/// A hash takes 19 MiB and a core, so at most one per core runs at a time.
pub struct SecretHasher {
    permits: Arc<Semaphore>,
}

impl SecretHasher {
    pub fn new(core_count: usize) -> Self {
        Self {
            permits: Arc::new(Semaphore::new(core_count)),
        }
    }

    pub async fn hash_secret(&self, secret: Vec<u8>) -> anyhow::Result<String> {
        self.run_blocking(move || Ok(Argon2::default().hash_password(&secret)?.to_string()))
            .await
    }

    pub async fn verify_secret(&self, secret: Vec<u8>, hash: String) -> anyhow::Result<bool> {
        self.run_blocking(move || {
            Ok(Argon2::default()
                .verify_password(&secret, &PasswordHash::new(&hash)?)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        // The permit moves into the task, which keeps running if the client disconnects.
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            work()
        })
        .await?
    }
}
