import type { ConfigPlugin } from 'expo/config-plugins';
import { withLaunchCode } from './insertCode.ts';

const EXCLUSION_CODE = `    do {
      var documentsUrl = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents from backup: %@", error.localizedDescription)
    }`;

/** Keeps the Documents directory, which holds the databases and meal photos, out of iOS backups. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withLaunchCode(config, { tag: 'backup-exclusion', code: EXCLUSION_CODE });

export default withBackupExclusion;
