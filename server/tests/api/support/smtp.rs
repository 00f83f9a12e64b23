use std::{
    io,
    sync::{
        Arc,
        atomic::{AtomicBool, Ordering},
    },
};

use mail_parser::MessageParser;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::mpsc,
};

use super::wait_for;

#[derive(Debug)]
pub struct Mail {
    pub recipients: Vec<String>,
    pub subject: String,
    pub body: String,
}

/// A loopback SMTP server that collects what it receives.
pub struct SmtpServer {
    pub url: String,
    inbox: mpsc::UnboundedReceiver<Mail>,
    is_rejecting: Arc<AtomicBool>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let (sender, inbox) = mpsc::unbounded_channel();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let server = Self {
            url,
            inbox,
            is_rejecting: Arc::default(),
        };
        let is_rejecting = server.is_rejecting.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(run_session(
                    stream,
                    sender.clone(),
                    is_rejecting.load(Ordering::SeqCst),
                ));
            }
        });
        server
    }

    pub fn reject_recipients(&self) {
        self.is_rejecting.store(true, Ordering::SeqCst);
    }

    pub async fn receive_mail(&mut self) -> Mail {
        wait_for(self.inbox.recv()).await.unwrap()
    }
}

async fn run_session(
    mut stream: TcpStream,
    inbox: mpsc::UnboundedSender<Mail>,
    is_rejecting: bool,
) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipients = Vec::new();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            if is_rejecting {
                writer
                    .write_all(format!("550 {recipient} is unknown\r\n").as_bytes())
                    .await?;
                continue;
            }
            recipients.push(recipient.trim_matches(['<', '>']).to_owned());
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut data = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                data += &format!("{}\r\n", line.strip_prefix('.').unwrap_or(&line));
            }
            let message = MessageParser::default().parse(&data).unwrap();
            let _ = inbox.send(Mail {
                recipients: std::mem::take(&mut recipients),
                subject: message.subject().unwrap().into(),
                body: message.body_text(0).unwrap().into(),
            });
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
