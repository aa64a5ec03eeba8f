import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

const EXCLUDE_DOCUMENTS = `    // Recordings and practice stay on this device: keep Documents out of iCloud backup.
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

function excludeDocuments(appDelegate: string): string {
  if (appDelegate.includes(EXCLUDE_DOCUMENTS)) return appDelegate;
  if (!LAUNCH.test(appDelegate)) {
    throw new Error('AppDelegate.swift has no launch method to keep recordings out of iCloud backup in.');
  }
  return appDelegate.replace(LAUNCH, (launch) => launch + EXCLUDE_DOCUMENTS);
}

/** iOS backs Documents up to iCloud, and expo-file-system has no call to opt out. */
const withNoIcloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDocuments(mod.modResults.contents);
    return mod;
  });

export default withNoIcloudBackup;
