use std::{
    net::TcpListener,
    os::unix::{
        fs::{MetadataExt, chown},
        process::CommandExt,
    },
    path::PathBuf,
    process::{Command, Stdio},
};

use tempfile::TempDir;

const NOBODY_UID: u32 = 65534;

/// A PostgreSQL cluster of the test's own, which it may crash and restart.
pub struct PostgresCluster {
    pub url: String,
    directory: TempDir,
    binary_directory: PathBuf,
    port: u16,
    /// PostgreSQL refuses to run as root.
    is_root: bool,
}

impl PostgresCluster {
    pub fn create() -> Self {
        let output = Command::new("pg_config")
            .arg("--bindir")
            .output()
            .expect("pg_config is not on the PATH");
        let directory = TempDir::new().unwrap();
        let is_root = directory.path().metadata().unwrap().uid() == 0;
        if is_root {
            chown(&directory, Some(NOBODY_UID), None).unwrap();
        }
        let port = TcpListener::bind("127.0.0.1:0")
            .unwrap()
            .local_addr()
            .unwrap()
            .port();
        let cluster = Self {
            url: format!("postgres://postgres@127.0.0.1:{port}/postgres"),
            binary_directory: String::from_utf8(output.stdout).unwrap().trim().into(),
            directory,
            port,
            is_root,
        };
        assert!(cluster.run_tool(
            "initdb",
            &[
                "--username=postgres",
                "--auth=trust",
                "--no-sync",
                "--no-locale"
            ]
        ));
        cluster.start();
        cluster
    }

    pub fn start(&self) {
        let options = format!("-h 127.0.0.1 -p {} -k ''", self.port);
        assert!(self.run_tool(
            "pg_ctl",
            &["start", "--wait", "--log=postgres.log", "-o", &options]
        ));
    }

    /// Stops without a checkpoint, so the next start runs crash recovery.
    pub fn crash(&self) -> bool {
        self.run_tool("pg_ctl", &["stop", "--wait", "--mode=immediate"])
    }

    fn run_tool(&self, name: &str, arguments: &[&str]) -> bool {
        let mut command = Command::new(self.binary_directory.join(name));
        command
            .args(arguments)
            .env("PGDATA", "data")
            .env("LC_ALL", "C")
            .current_dir(&self.directory)
            .stdout(Stdio::null());
        if self.is_root {
            command.uid(NOBODY_UID);
        }
        command.status().unwrap().success()
    }
}

impl Drop for PostgresCluster {
    fn drop(&mut self) {
        self.crash();
    }
}
