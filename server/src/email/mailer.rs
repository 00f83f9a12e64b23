//! Outgoing mail over SMTP.

use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use tokio::time::{sleep, timeout};
use tokio_util::task::TaskTracker;

use super::{Notice, Recipient};
use crate::config::MailConfig;

/// Shorter than the app's request timeout, because a request waits for its confirmation code.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);
const NOTICE_ATTEMPT_DELAYS: [Duration; 3] = [
    Duration::ZERO,
    Duration::from_secs(2),
    Duration::from_secs(10),
];

#[derive(Clone)]
pub struct Mailer {
    smtp: Option<(AsyncSmtpTransport<Tokio1Executor>, Mailbox)>,
    tasks: TaskTracker,
}

impl Mailer {
    /// Notices are sent on `tasks`. Without `config`, nothing is sent.
    pub fn new(config: Option<&MailConfig>, tasks: TaskTracker) -> anyhow::Result<Self> {
        let smtp = config
            .map(|config| {
                let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
                    .context("SMTP_URL is invalid")?;
                anyhow::Ok((builder.build(), config.sender.clone()))
            })
            .transpose()?;
        Ok(Self { smtp, tasks })
    }

    pub(crate) fn is_configured(&self) -> bool {
        self.smtp.is_some()
    }

    /// Sends in the background, so that a mail failure never fails the action that it reports.
    pub(crate) fn send_notice(&self, recipient: Option<Recipient>, notice: Notice) {
        let Some(recipient) = recipient.filter(|_| self.is_configured()) else {
            return;
        };
        let mailer = self.clone();
        self.tasks.spawn(async move {
            for delay in NOTICE_ATTEMPT_DELAYS {
                sleep(delay).await;
                match mailer.send_message(&recipient, &notice).await {
                    Ok(()) => return,
                    Err(error) => tracing::warn!("cannot send a security notice: {error:#}"),
                }
            }
        });
    }

    pub(super) async fn send_message(
        &self,
        recipient: &Recipient,
        notice: &Notice,
    ) -> anyhow::Result<()> {
        let (transport, sender) = self.smtp.as_ref().context("SMTP_URL is not configured")?;
        let (subject, body) = notice.render(recipient.language);
        let message = Message::builder()
            .from(sender.clone())
            .to(Mailbox::new(None, recipient.address.parse()?))
            .message_id(Some(format!(
                "<{}@{}>",
                uuid::Uuid::new_v4(),
                sender.email.domain()
            )))
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        let outcome = timeout(SEND_TIMEOUT, transport.send(message))
            .await
            .context("SMTP timeout")?;
        // The text of an SMTP reply often quotes the recipient, which must not reach the logs.
        outcome.map(drop).map_err(|error| match error.status() {
            Some(status) => anyhow!("SMTP status={status}"),
            None => error.into(),
        })
    }
}
