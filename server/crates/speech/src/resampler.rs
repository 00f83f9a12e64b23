use std::io;

use rubato::audioadapter_buffers::direct::InterleavedSlice;
use rubato::{Fft, FixedSync, Resampler};

use crate::ENGINE_SAMPLE_RATE;

const BLOCK_SAMPLES: usize = 1024;

/// Adapts rubato's fixed-size blocks to a mono stream that arrives in packets of any size.
pub struct StreamResampler {
    resampler: Fft<f32>,
    pending_input: Vec<f32>,
    output_block: Vec<f32>,
    /// Leading output samples that are filter delay and have not been discarded yet.
    remaining_delay: usize,
    input_count: usize,
    output_count: usize,
}

impl StreamResampler {
    pub fn new(input_sample_rate: u32) -> io::Result<Self> {
        let resampler = Fft::new(
            input_sample_rate as usize,
            ENGINE_SAMPLE_RATE as usize,
            BLOCK_SAMPLES,
            1,
            FixedSync::Input,
        )
        .map_err(io::Error::other)?;
        Ok(Self {
            pending_input: Vec::new(),
            output_block: vec![0.0; resampler.output_frames_max()],
            remaining_delay: resampler.output_delay(),
            input_count: 0,
            output_count: 0,
            resampler,
        })
    }

    /// Consumes `input` and returns the output samples that are complete.
    pub fn push_samples(&mut self, input: &[f32]) -> io::Result<Vec<f32>> {
        self.input_count += input.len();
        self.pending_input.extend_from_slice(input);

        let mut output = Vec::new();
        let (blocks, _) = self.pending_input.as_chunks::<BLOCK_SAMPLES>();
        for block in blocks {
            let capacity = self.output_block.len();
            let input_buffer =
                InterleavedSlice::new(block, 1, BLOCK_SAMPLES).map_err(io::Error::other)?;
            let mut output_buffer = InterleavedSlice::new_mut(&mut self.output_block, 1, capacity)
                .map_err(io::Error::other)?;
            let (_, written_count) = self
                .resampler
                .process_into_buffer(&input_buffer, &mut output_buffer, None)
                .map_err(io::Error::other)?;
            let delay_count = self.remaining_delay.min(written_count);
            self.remaining_delay -= delay_count;
            output.extend_from_slice(&self.output_block[delay_count..written_count]);
        }
        self.pending_input.drain(..blocks.len() * BLOCK_SAMPLES);
        self.output_count += output.len();
        Ok(output)
    }

    /// Flushes the filter with silence and returns the remaining output samples.
    pub fn finish(mut self) -> io::Result<Vec<f32>> {
        let total_count = (self.input_count as f64 * self.resampler.resample_ratio()).round();
        let remaining_count = (total_count as usize).saturating_sub(self.output_count);
        let mut output = Vec::new();
        while output.len() < remaining_count {
            output.extend(self.push_samples(&[0.0; BLOCK_SAMPLES])?);
        }
        output.truncate(remaining_count);
        Ok(output)
    }
}
