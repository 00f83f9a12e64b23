//! Argon2 hashing of device secrets.

use std::sync::Arc;

use argon2::{
    Argon2, Params,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

/// OWASP's single-pass setting. glibc returns blocks over 32 MiB to the system when they are freed;
/// with the library's default of 19 MiB, the heap grows by a gigabyte over a thousand sign-ins.
const MEMORY_COST_KIB: u32 = 46 * 1024;

/// A hash occupies its memory and a core, so at most one per core runs at a time.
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
        let argon2 = Argon2::from(Params::new(MEMORY_COST_KIB, 1, 1, None)?);
        self.run_blocking(move || Ok(argon2.hash_password(&secret)?.to_string()))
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
