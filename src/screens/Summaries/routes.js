import { SHEET_OPTIONS } from '../../navigation/screenOptions';
import { LevelSummariesScreen } from './LevelSummariesScreen';
import { SummariesScreen } from './SummariesScreen';
import { SummarizeScreen } from './SummarizeScreen';
import { SummaryDetailScreen } from './SummaryDetailScreen';

export const SUMMARY_ROUTES = [
  { name: 'Summarize', component: SummarizeScreen, options: SHEET_OPTIONS },
  { name: 'Summaries', component: SummariesScreen },
  { name: 'LevelSummaries', component: LevelSummariesScreen },
  { name: 'SummaryDetail', component: SummaryDetailScreen },
];
