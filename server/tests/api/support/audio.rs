use std::{f32::consts::TAU, io::Cursor};

use tokio::{io::AsyncWriteExt, net::TcpStream};

use super::Phone;

const SAMPLE_RATE: u32 = 16_000;

/// A WAV tone that passes the silence gate. No two results have the same bytes.
pub fn create_speech(duration_sec: u32) -> Vec<u8> {
    let noise: [i8; 32] = rand::random();
    create_wav(duration_sec, |index| {
        let tone = (TAU * (index % 80) as f32 / 80.0).sin() * 8000.0;
        tone as i16 + i16::from(noise[index % noise.len()])
    })
}

pub fn create_silence(duration_sec: u32) -> Vec<u8> {
    create_wav(duration_sec, |_| 0)
}

fn create_wav(duration_sec: u32, get_sample: impl Fn(usize) -> i16) -> Vec<u8> {
    let spec = hound::WavSpec {
        channels: 1,
        sample_rate: SAMPLE_RATE,
        bits_per_sample: 16,
        sample_format: hound::SampleFormat::Int,
    };
    let mut bytes = Cursor::new(Vec::new());
    let mut writer = hound::WavWriter::new(&mut bytes, spec).unwrap();
    for index in 0..(duration_sec * SAMPLE_RATE) as usize {
        writer.write_sample(get_sample(index)).unwrap();
    }
    writer.finalize().unwrap();
    bytes.into_inner()
}

/// Announces `content_length` bytes but sends only the start of the audio part.
pub async fn start_partial_upload(phone: &Phone, content_length: usize) -> TcpStream {
    let address = phone.base_url.trim_start_matches("http://");
    let token = phone.token.as_ref().unwrap();
    let request = format!(
        "POST /transcriptions HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {token}\r\n\
         Content-Type: multipart/form-data; boundary=b\r\nContent-Length: {content_length}\r\n\r\n\
         --b\r\nContent-Disposition: form-data; name=\"audio\"\r\n\r\nRIFF0000WAVEfmt "
    );
    let mut stream = TcpStream::connect(address).await.unwrap();
    stream.write_all(request.as_bytes()).await.unwrap();
    stream
}
