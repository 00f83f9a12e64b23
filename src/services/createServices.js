import { createApi } from '../api/createApi';
import { createHttp } from '../api/http';
import { createI18n } from '../locales/createI18n';
import { createAccount } from './account/account';
import { createCredentials } from './auth/credentials';
import { createLocalData } from './auth/localData';
import { createSession } from './auth/session';
import { createBackup } from './backup/backup';
import { createRestore } from './backup/restore';
import { createCalendar } from './calendar/calendar';
import { createBulkCipher } from './crypto/bulkCipher';
import { createFileCipher } from './crypto/fileCipher';
import { createKeyring } from './crypto/keyring';
import { createRecordCipher } from './crypto/recordCipher';
import { createDatabase } from './database/database';
import { createDayOneExport } from './dayOne/dayOneExport';
import { createDayOneImport } from './dayOne/dayOneImport';
import { createDrafts } from './entries/drafts';
import { createEntries } from './entries/entries';
import { createEntryWriter } from './entries/entryWriter';
import { createJournals } from './journals/journals';
import { createLinkInvitation } from './link/linkInvitation';
import { createLinkJoining } from './link/linkJoining';
import { createLock } from './lock/lock';
import { createConnectivity } from './network/connectivity';
import { createPdfExport } from './pdf/pdfExport';
import { createAudioStore } from './recording/audioStore';
import { createCaptures } from './recording/captures';
import { createPlayback } from './recording/playback';
import { createRecording } from './recording/recording';
import { createRecordDeletion } from './records/recordDeletion';
import { createRecordStore } from './records/recordStore';
import { createReminder } from './reminder/reminder';
import { createSearch } from './search/search';
import { createSearchBlocks } from './search/searchBlocks';
import { createSettings } from './settings/settings';
import { createStats } from './stats/stats';
import { createSummaries } from './summaries/summaries';
import { createSummarizer } from './summaries/summarizer';
import { createSummaryPlanner } from './summaries/summaryPlanner';
import { createSummaryRequests } from './summaries/summaryRequests';
import { createSummarySources } from './summaries/summarySources';
import { createLiveUpdates } from './sync/liveUpdates';
import { createSync } from './sync/sync';
import { createSyncNotices } from './sync/syncNotices';
import { createTranscriber } from './transcription/transcriber';
import { createTranscriptionQueue } from './transcription/transcriptionQueue';
import { createTransferFiles } from './transfer/transferFiles';

/**
 * Builds every service in dependency order. Each factory picks what it needs
 * from the adapters and the services before it, which the result also holds.
 *
 * @param {import('../native/interfaces').Adapters} adapters
 */
export function createServices({ database: databaseAdapter, ...adapters }) {
  const services = { ...adapters, databaseAdapter };

  services.settings = createSettings(services);
  services.i18n = createI18n(services.settings.store);
  services.http = createHttp({
    ...services,
    getToken: () => services.credentials.getToken(),
  });
  services.api = createApi(services.http);
  services.credentials = createCredentials(services);
  services.connectivity = createConnectivity(services);

  services.keyring = createKeyring(services);
  services.recordCipher = createRecordCipher(services);
  services.bulkCipher = createBulkCipher(services);
  services.fileCipher = createFileCipher(services);
  services.database = createDatabase(services);
  services.recordStore = createRecordStore(services);
  services.audioStore = createAudioStore(services);
  services.recordDeletion = createRecordDeletion(services);
  services.account = createAccount(services);
  services.billing = services.createBilling(services.api.billing);
  services.localData = createLocalData(services);

  services.journals = createJournals(services);
  services.entries = createEntries(services);
  services.entryWriter = createEntryWriter(services);
  services.drafts = createDrafts(services);

  services.playback = createPlayback(services);
  services.captures = createCaptures(services);
  services.recording = createRecording(services);
  services.transcriber = createTranscriber(services);
  services.transcriptions = createTranscriptionQueue(services);

  services.summarySources = createSummarySources(services);
  services.summaries = createSummaries(services);
  services.summaryPlanner = createSummaryPlanner(services);
  services.summaryRequests = createSummaryRequests(services);
  services.summarizer = createSummarizer(services);

  services.searchBlocks = createSearchBlocks(services);
  services.search = createSearch(services);
  services.calendar = createCalendar(services);

  services.lock = createLock(services);
  services.stats = createStats(services);

  services.liveUpdates = createLiveUpdates(services);
  services.sync = createSync(services);
  services.syncNotices = createSyncNotices(services);
  services.linkInvitation = createLinkInvitation(services);
  services.linkJoining = createLinkJoining(services);

  services.transferFiles = createTransferFiles(services);
  services.pdfExport = createPdfExport(services);
  services.backup = createBackup(services);
  services.restore = createRestore({
    ...services,
    eraseDevice: () => services.session.eraseDevice(),
  });
  services.dayOneImport = createDayOneImport(services);
  services.dayOneExport = createDayOneExport(services);

  services.session = createSession({
    ...services,
    workers: [
      services.lock,
      services.account,
      services.drafts,
      services.playback,
      services.captures,
      { stop: services.recording.reset },
      services.transcriptions,
      services.linkInvitation,
      services.linkJoining,
      services.sync,
      services.liveUpdates,
      services.summaryRequests,
      services.summarizer,
      services.search,
      services.stats,
      services.restore,
    ],
  });

  services.reminder = createReminder(services);

  return services;
}
