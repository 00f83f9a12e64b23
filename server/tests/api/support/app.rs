use std::{
    collections::HashMap,
    ops::Deref,
    process::Output,
    sync::{Arc, Mutex},
};

use chrono::{DateTime, TimeDelta, Utc};
use hushleaf_server::{
    accounts::grant_plan,
    clock::Clock,
    config::{Config, Environment},
    jobs::run_cleanup,
    plan::Plan,
    router::build_router,
    server::Server,
    state::{AppState, Dependencies},
};
use tempfile::TempDir;

use super::{
    Client, Phone, ServerProcess, database::TestDatabase, engine::MockEngine,
    process::build_command,
};

const DEFAULT_START_TIME: &str = "2025-06-02T12:00:00Z";

/// A server in the test's process, with its own database, audio directory, engine and clock.
pub struct TestApp {
    pub database: TestDatabase,
    pub engine: Arc<MockEngine>,
    pub audio_directory: TempDir,
    pub variables: HashMap<String, String>,
    client: Client,
    state: AppState,
    clock: Arc<ManualClock>,
}

#[derive(Default)]
pub struct TestAppBuilder {
    variables: HashMap<String, String>,
    dependencies: Dependencies,
    has_chat_engine: bool,
}

struct ManualClock(Mutex<DateTime<Utc>>);

impl Clock for ManualClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

impl TestAppBuilder {
    /// An empty value unsets the variable.
    pub fn with_variable(mut self, name: &str, value: &str) -> Self {
        self.variables.insert(name.into(), value.into());
        self
    }

    pub fn with_dependencies(mut self, configure: impl FnOnce(&mut Dependencies)) -> Self {
        configure(&mut self.dependencies);
        self
    }

    pub fn with_chat_engine(mut self) -> Self {
        self.has_chat_engine = true;
        self
    }

    pub async fn start(self) -> TestApp {
        let database = TestDatabase::create().await;
        let engine = MockEngine::start().await;
        let audio_directory = TempDir::new().unwrap();
        let defaults = [
            ("DATABASE_URL", database.url.as_str()),
            // Tests run in parallel, and PostgreSQL allows 100 connections by default.
            ("DATABASE_POOL_SIZE", "4"),
            ("JWT_SECRET", "a-test-secret-of-at-least-32-bytes"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("AUDIO_DIRECTORY", audio_directory.path().to_str().unwrap()),
            ("SPEECH_ENGINE_URL", &engine.url),
            (
                "SUMMARY_ENGINE_URL",
                if self.has_chat_engine {
                    &engine.url
                } else {
                    ""
                },
            ),
        ];
        let mut variables =
            HashMap::from(defaults.map(|(name, value)| (name.into(), value.into())));
        variables.extend(self.variables);

        let clock = Arc::new(ManualClock(Mutex::new(DEFAULT_START_TIME.parse().unwrap())));
        let dependencies = Dependencies {
            clock: clock.clone(),
            ..self.dependencies
        };
        let (state, client) = start_instance(&variables, dependencies).await;
        TestApp {
            database,
            engine,
            audio_directory,
            variables,
            client,
            state,
            clock,
        }
    }
}

async fn start_instance(
    variables: &HashMap<String, String>,
    dependencies: Dependencies,
) -> (AppState, Client) {
    let config = Config::read(&Environment::new(variables.clone())).unwrap();
    let state = AppState::connect(config, dependencies).await.unwrap();
    let server = Server::start(state.clone()).await.unwrap();
    let client = Client::new(format!("http://{}", server.local_address().unwrap()));
    tokio::spawn(server.serve(build_router(state.clone())));
    (state, client)
}

impl Deref for TestApp {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl TestApp {
    pub fn builder() -> TestAppBuilder {
        TestAppBuilder::default()
    }

    /// New accounts are on Free.
    pub async fn start() -> Self {
        Self::builder().start().await
    }

    /// New accounts are on Pro.
    pub async fn start_pro() -> Self {
        Self::builder()
            .with_variable("DEFAULT_PLAN", "pro")
            .start()
            .await
    }

    /// Starts another instance on the same database and clock.
    pub async fn add_instance(&self) -> Client {
        let dependencies = Dependencies {
            clock: self.clock.clone(),
            ..Default::default()
        };
        start_instance(&self.variables, dependencies).await.1
    }

    /// Starts the production binary on the same database. It reads the real clock.
    pub async fn spawn_binary(&self) -> ServerProcess {
        self.spawn_binary_after("").await
    }

    pub async fn spawn_binary_after(&self, shell_setup: &str) -> ServerProcess {
        ServerProcess::start(build_command(&self.variables, shell_setup)).await
    }

    pub async fn run_command(&self, arguments: &[&str]) -> Output {
        build_command(&self.variables, "")
            .args(arguments)
            .output()
            .await
            .unwrap()
    }

    pub fn set_time(&self, time: &str) {
        *self.clock.0.lock().unwrap() = time.parse().unwrap();
    }

    pub fn advance_time(&self, delta: TimeDelta) {
        *self.clock.0.lock().unwrap() += delta;
    }

    pub async fn set_plan(&self, phone: &Phone, plan: Plan) {
        grant_plan(
            &self.state.database,
            phone.account_id.parse().unwrap(),
            plan,
        )
        .await
        .unwrap();
    }

    pub async fn run_cleanup(&self) {
        run_cleanup(&self.state).await;
    }

    pub fn count_audio_files(&self) -> usize {
        self.audio_directory.path().read_dir().unwrap().count()
    }

    /// Asserts that the phone was charged no transcription and that no audio is on disk.
    pub async fn assert_no_trace_of_upload(&self, phone: &Phone) {
        let usage = phone.get_usage().await;
        assert_eq!(
            (&usage["transcriptions"], &usage["recordingSec"]),
            (&0.into(), &0.into())
        );
        assert_eq!(self.count_audio_files(), 0);
    }
}
