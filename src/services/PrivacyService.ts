// "Delete all my data".
import type { FileStore } from '../ports/FileStore';
import type { RecordStore } from '../storage/RecordStore';
import type { CallService } from './CallService';
import type { ProfileService } from './ProfileService';
import type { SearchService } from './SearchService';
import type { WalkStore } from './walkStore';

interface PrivacyDependencies {
  fileStore: FileStore;
  records: RecordStore;
  walkStore: WalkStore;
  profile: ProfileService;
  search: SearchService;
  calls: CallService;
}

export class PrivacyService {
  constructor(private readonly dependencies: PrivacyDependencies) {}

  /** Deletes the files before the records, so that a failure leaves no file without a record. */
  async deleteAllData(): Promise<void> {
    const { fileStore, records, walkStore, profile, search, calls } = this.dependencies;
    if (walkStore.getState().walk) throw new Error('deleteAllData requires that no walk is open.');

    await fileStore.deleteAllFiles();
    await records.clear();
    search.clearCache();
    calls.dismissLastIncident();
    profile.reset();
  }
}
