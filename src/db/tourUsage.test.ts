import { createTestDatabase } from '../../test/database';
import { buildTour } from '../../test/factories';
import { findLeastUsedColor, listUsedTags } from './tourUsage';

test('listUsedTags sorts the tags of live tours by use', async () => {
  const database = await createTestDatabase({
    tours: [
      buildTour({ tags: ['alps', 'summer'] }),
      buildTour({ tags: ['summer'] }),
      buildTour({ tags: ['winter'], deleted: true }),
    ],
  });

  expect(await listUsedTags(database)).toEqual(['summer', 'alps']);
});

test('findLeastUsedColor returns the first unused colour', async () => {
  const database = await createTestDatabase({ tours: [buildTour({ color: '#aa0000' })] });

  expect(await findLeastUsedColor(database, ['#AA0000', '#00BB00', '#0000CC'])).toBe('#00BB00');
});
