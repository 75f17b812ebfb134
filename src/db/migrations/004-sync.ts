export const syncMigration = ``;
