import { defineTask } from 'expo-task-manager';

import { buildFixes, createRecordingFixture } from '../../test/recordingFixture';
import { getRecording } from '../db/recording';
import { openPhoneDatabase } from '../device/phone/database';
import { phoneLocation } from '../device/phone/location';
import './recordingTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../device/phone/database', () => ({ openPhoneDatabase: jest.fn() }));
jest.mock('../device/phone/location', () => ({
  phoneLocation: require('../../test/fakes/location').createFakeLocation(),
  toFix: (fix) => fix,
}));

const [[, runTask]] = defineTask.mock.calls;

async function createTaskFixture(foreground) {
  const fixture = await createRecordingFixture([]);
  openPhoneDatabase.mockResolvedValue(fixture.database);
  phoneLocation.access.foreground = foreground;
  return fixture;
}

test('the task stores a batch before it returns, with no UI mounted', async () => {
  const { describeRoute } = await createTaskFixture('granted');

  await runTask({ data: { locations: buildFixes([1, 2, 3]) }, error: null });

  expect(await describeRoute()).toEqual([1, 2, 3]);
});

test('an error while access remains leaves the recording running', async () => {
  const { database } = await createTaskFixture('granted');

  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

  expect(await getRecording(database)).toMatchObject({ status: 'active' });
});

test('an error after the permission was revoked ends the recording', async () => {
  const { database } = await createTaskFixture('blocked');

  await runTask({ data: null, error: { code: 1, message: 'Denied' } });

  expect(await getRecording(database)).toMatchObject({ status: 'accessLost' });
});
