// iOS copies an app's documents to iCloud, and expo-file-system cannot mark one to be left out. This marks the folder in
// which lib/files/device-files.ts keeps the drafts' files.
const addLaunchCode = require('./add-launch-code');

module.exports = addLaunchCode(
  'ios',
  'exclude-drafts-from-backup',
  `    var draftsFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("drafts", isDirectory: true)
    var backupRule = URLResourceValues()
    backupRule.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: draftsFolder, withIntermediateDirectories: true)
    try? draftsFolder.setResourceValues(backupRule)`,
);
