use std::{
    collections::HashMap,
    ops::Deref,
    process::{ExitStatus, Stdio},
};

use chrono::{Timelike, Utc};
use tempfile::NamedTempFile;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
};

use super::{Client, Phone, create_credentials, wait_for};

/// The production binary, serving on a free loopback port. It is killed on drop.
pub struct ServerProcess {
    client: Client,
    child: Child,
    log_file: NamedTempFile,
}

impl Deref for ServerProcess {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

/// Builds a command that runs the production binary after the shell commands in `setup`.
pub fn build_command(variables: &HashMap<String, String>, setup: &str) -> Command {
    let mut command = Command::new("/bin/sh");
    command
        .args([
            "-c",
            &format!("{setup}\nexec \"$@\""),
            "sh",
            env!("CARGO_BIN_EXE_hushleaf-server"),
        ])
        .env_clear()
        .envs(variables)
        .kill_on_drop(true);
    command
}

impl ServerProcess {
    pub async fn start(mut command: Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let mut child = command
            .arg("serve")
            .stdout(Stdio::piped())
            .stderr(log_file.reopen().unwrap())
            .spawn()
            .unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let Some(line) = wait_for(lines.next_line()).await.unwrap() else {
            panic!(
                "the server exited: {}",
                std::fs::read_to_string(log_file).unwrap()
            );
        };
        let client = Client::new(line.trim_start_matches("listening on ").into());
        Self {
            client,
            child,
            log_file,
        }
    }

    /// The binary reads the real clock, so the account gets a zone that is far from midnight.
    pub async fn sign_in(&self) -> Phone {
        let mut credentials = create_credentials();
        credentials["timeZone"] = format!("Etc/GMT{:+}", Utc::now().hour() as i32 - 12).into();
        self.sign_in_with(credentials).await
    }

    pub fn get_pid(&self) -> u32 {
        self.child.id().unwrap()
    }

    pub fn read_logs(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        let status = Command::new("/bin/sh")
            .args(["-c", &format!("kill -TERM {}", self.get_pid())])
            .status();
        assert!(status.await.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_for(self.child.wait()).await.unwrap()
    }
}
