//! Reads an untrusted audio file as mono samples, one packet at a time.

use std::fs::File;
use std::io::{self, ErrorKind};
use std::ops::RangeInclusive;
use std::path::Path;

use symphonia::core::codecs::audio::{AudioCodecParameters, AudioDecoder};
use symphonia::core::errors::Error;
use symphonia::core::formats::probe::Hint;
use symphonia::core::formats::{FormatReader, TrackType};
use symphonia::core::io::MediaSourceStream;
use symphonia::default::{get_codecs, get_probe};

use crate::DecodeError;

// Decoders and the resampler allocate by these header values.
const SAMPLE_RATES: RangeInclusive<u32> = 4_000..=192_000;
const MAX_CHANNEL_COUNT: usize = 8;
const MAX_FRAMES_PER_PACKET: u64 = 65_536;

const MAX_CORRUPT_PACKET_COUNT: usize = 10_000;

pub struct MonoReader {
    format: Box<dyn FormatReader>,
    decoder: Box<dyn AudioDecoder>,
    track_id: u32,
    sample_rate: u32,
    /// An M4A index can reference the same bytes repeatedly. Charging every packet against the
    /// file size keeps the work proportional to the upload.
    remaining_bytes: u64,
    decoded_packet_count: usize,
    corrupt_packet_count: usize,
    interleaved_samples: Vec<f32>,
}

impl MonoReader {
    pub fn open(path: &Path) -> Result<Self, DecodeError> {
        let file = File::open(path)?;
        let remaining_bytes = file.metadata()?.len();
        let stream = MediaSourceStream::new(Box::new(file), Default::default());
        let format = get_probe()
            .probe(&Hint::new(), stream, Default::default(), Default::default())
            .map_err(|_| DecodeError::Unreadable)?;
        let (track_id, parameters) = format
            .default_track(TrackType::Audio)
            .and_then(|track| Some((track.id, track.codec_params.as_ref()?.audio()?)))
            .filter(|(_, parameters)| has_bounded_packets(parameters))
            .ok_or(DecodeError::Unreadable)?;
        let decoder = get_codecs()
            .make_audio_decoder(parameters, &Default::default())
            .map_err(|_| DecodeError::Unreadable)?;
        let sample_rate = decoder
            .codec_params()
            .sample_rate
            .filter(|sample_rate| SAMPLE_RATES.contains(sample_rate))
            .ok_or(DecodeError::Unreadable)?;
        Ok(Self {
            format,
            decoder,
            track_id,
            sample_rate,
            remaining_bytes,
            decoded_packet_count: 0,
            corrupt_packet_count: 0,
            interleaved_samples: Vec::new(),
        })
    }

    pub fn sample_rate(&self) -> u32 {
        self.sample_rate
    }

    /// Returns the samples of the next packet, which are empty if it is corrupt, or `None` at the
    /// end of the file. An incomplete final packet is dropped.
    pub fn read_packet(&mut self) -> Result<Option<Vec<f32>>, DecodeError> {
        let packet = match self.format.next_packet() {
            Ok(Some(packet)) => packet,
            Ok(None) => return self.end_stream(),
            Err(Error::IoError(error)) if error.kind() == ErrorKind::UnexpectedEof => {
                return self.end_stream();
            }
            Err(Error::IoError(error)) if is_storage_failure(&error) => return Err(error.into()),
            Err(_) => return self.skip_corrupt_packet(),
        };
        match self.remaining_bytes.checked_sub(packet.data.len() as u64) {
            Some(remaining_bytes) => self.remaining_bytes = remaining_bytes,
            None => return Err(DecodeError::Unreadable),
        }
        if packet.data.is_empty() {
            return self.skip_corrupt_packet();
        }
        if packet.track_id != self.track_id {
            return Ok(Some(Vec::new()));
        }

        let decoded = match self.decoder.decode(&packet) {
            Ok(decoded) if decoded.frames() > 0 => decoded,
            _ => return self.skip_corrupt_packet(),
        };
        self.decoded_packet_count += 1;
        let channel_count = decoded.spec().channels().count();
        decoded.copy_to_vec_interleaved(&mut self.interleaved_samples);
        let frames = self.interleaved_samples.chunks_exact(channel_count);
        let mono_samples = frames.map(|frame| frame.iter().sum::<f32>() / channel_count as f32);
        Ok(Some(mono_samples.collect()))
    }

    fn skip_corrupt_packet(&mut self) -> Result<Option<Vec<f32>>, DecodeError> {
        self.corrupt_packet_count += 1;
        if self.corrupt_packet_count > MAX_CORRUPT_PACKET_COUNT {
            return self.end_stream();
        }
        Ok(Some(Vec::new()))
    }

    /// Arbitrary bytes sometimes resemble a few ADTS frames, so most packets must have decoded.
    fn end_stream(&self) -> Result<Option<Vec<f32>>, DecodeError> {
        if self.decoded_packet_count > self.corrupt_packet_count {
            Ok(None)
        } else {
            Err(DecodeError::Unreadable)
        }
    }
}

/// A seek to an out-of-range offset from a corrupt index is also an OS error, `InvalidInput`.
fn is_storage_failure(error: &io::Error) -> bool {
    error.raw_os_error().is_some() && error.kind() != ErrorKind::InvalidInput
}

fn has_bounded_packets(parameters: &AudioCodecParameters) -> bool {
    let channel_count = parameters
        .channels
        .as_ref()
        .map(|channels| channels.count());
    channel_count.is_none_or(|count| count <= MAX_CHANNEL_COUNT)
        && parameters
            .max_frames_per_packet
            .is_none_or(|count| count <= MAX_FRAMES_PER_PACKET)
}
