//! The plans and their limits.

use sea_orm::{DeriveActiveEnum, EnumIter};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Ordered from the lowest plan to the highest.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    EnumIter,
    DeriveActiveEnum,
    Deserialize,
    Serialize,
    ToSchema,
    clap::ValueEnum,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Plan {
    Free,
    Comfort,
    Pro,
}

/// A null count is unlimited.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanLimits {
    #[schema(required)]
    pub transcriptions_per_day: Option<i32>,
    pub max_recording_sec: u32,
    pub summaries_per_day: i32,
    /// Applied by the app, because the server cannot read journals.
    #[schema(required)]
    pub journal_count: Option<i32>,
    pub sync: bool,
    pub pdf_export: bool,
}

impl Plan {
    pub const fn limits(self) -> PlanLimits {
        match self {
            Self::Free => PlanLimits {
                transcriptions_per_day: Some(3),
                max_recording_sec: 2 * 60,
                summaries_per_day: 1,
                journal_count: Some(1),
                sync: false,
                pdf_export: false,
            },
            Self::Comfort => PlanLimits {
                transcriptions_per_day: Some(20),
                max_recording_sec: 10 * 60,
                summaries_per_day: 5,
                journal_count: Some(3),
                sync: false,
                pdf_export: false,
            },
            Self::Pro => PlanLimits {
                transcriptions_per_day: None,
                max_recording_sec: 30 * 60,
                summaries_per_day: 20,
                journal_count: None,
                sync: true,
                pdf_export: true,
            },
        }
    }
}

impl std::str::FromStr for Plan {
    type Err = String;

    fn from_str(name: &str) -> Result<Self, String> {
        clap::ValueEnum::from_str(name, true).map_err(|_| "expected free, comfort or pro".into())
    }
}
