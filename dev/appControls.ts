import { CommonActions } from '@react-navigation/native';

import { generateLogbook, type LogbookName } from '../bench/logbook/generateLogbook';
import type { DeviceSettings } from '../src/config/settings';
import { runBulkTransaction } from '../src/db/bulkTransaction';
import { storeLocalRecords } from '../src/db/recordWriter';
import { refreshChangedTours } from '../src/db/tourSummaries';
import { openPhoneDatabase } from '../src/device/phone/database';
import type { RecordSet } from '../src/domain/records';
import { navigationRef } from '../src/navigation/navigationRef';
import { updateSettings } from '../src/stores/settingsStore';
import { registerControls } from './controls';
import { buildDemoLogbook } from './demo/buildDemoLogbook';

async function seedRecords(records: Partial<RecordSet>): Promise<void> {
  await runBulkTransaction(await openPhoneDatabase(), async (transaction) => {
    await storeLocalRecords(transaction, records);
    await refreshChangedTours(transaction);
  });
}

registerControls('Logbook', {
  loadDemoLogbook: { label: 'Load the demo logbook', run: () => seedRecords(buildDemoLogbook()) },
  loadBaselineLogbook: {
    label: 'Load 100 tours',
    run: () => seedRecords(generateLogbook('baseline', 1)),
  },
  loadLargeLogbook: {
    label: 'Load 1,000 tours',
    run: () => seedRecords(generateLogbook('large', 1)),
  },
  loadGeneratedLogbook: {
    run: ({ name, seed }: { name: LogbookName; seed: number }) =>
      seedRecords(generateLogbook(name, seed)),
  },
  seedRecords: { run: seedRecords },
});

registerControls('App', {
  restartApp: { label: 'Restart the app', run: () => window.location.reload() },
  crashScreen: {
    label: 'Crash a screen',
    // TourDetail throws while rendering when it has no params.
    run: () => navigationRef.dispatch(CommonActions.navigate('TourDetail')),
  },
  getRouteName: { run: () => navigationRef.isReady() && navigationRef.getCurrentRoute()?.name },
  navigate: {
    run: ({ name, params }: { name: string; params?: object }) =>
      navigationRef.dispatch(CommonActions.navigate(name, params)),
  },
  updateSettings: { run: (changes: Partial<DeviceSettings>) => updateSettings(changes) },
});
