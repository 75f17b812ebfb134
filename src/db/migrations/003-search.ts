export const searchMigration = ``;
