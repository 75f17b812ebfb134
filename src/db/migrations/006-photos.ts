export const photosMigration = ``;
