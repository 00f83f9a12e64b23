// Each test binary uses a different subset of this module.
#![allow(dead_code)]

pub mod audio;
pub mod mock_engine;
