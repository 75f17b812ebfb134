const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_DIRECTORY = 'app/src/main/res';

// expo-sqlite keeps its databases in files/SQLite. An include rule excludes everything else, such
// as the session token and the registration of the location task.
const DATABASE_RULE = 'domain="file" path="SQLite"';

const XML_BY_RESOURCE_PATH = {
  // Android 8 and earlier cannot encrypt a backup end to end.
  'xml/backup_rules.xml': `<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="file" path="." />
  <exclude domain="database" path="." />
  <exclude domain="sharedpref" path="." />
  <exclude domain="external" path="." />
</full-backup-content>
`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include ${DATABASE_RULE} requireFlags="clientSideEncryption" />
  <include ${DATABASE_RULE} requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
`,
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include ${DATABASE_RULE} />
  </cloud-backup>
  <device-transfer>
    <include ${DATABASE_RULE} />
  </device-transfer>
</data-extraction-rules>
`,
};

async function writeResources(config) {
  for (const [resourcePath, xml] of Object.entries(XML_BY_RESOURCE_PATH)) {
    const filePath = path.join(
      config.modRequest.platformProjectRoot,
      RESOURCE_DIRECTORY,
      resourcePath,
    );
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, xml);
  }
  return config;
}

function referenceResources(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Includes the logbook in a transfer to a new phone and in an end-to-end encrypted backup. The
 * rules of expo-secure-store, which these replace, include only shared preferences.
 */
module.exports = function withAndroidBackup(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeResources]),
    referenceResources,
  );
};
