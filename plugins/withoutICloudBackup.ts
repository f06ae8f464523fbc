import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// The folder is made here because the mark needs something to sit on before the first database is opened.
const SWIFT = `    do {
      var databaseFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the database from backups: %@", error.localizedDescription)
    }`;

/** Marks expo-sqlite's folder as excluded from iOS backups at each launch. Prebuild fails if the anchor is gone. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-database-from-backup',
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutICloudBackup;
