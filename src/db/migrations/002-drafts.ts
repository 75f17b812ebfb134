export const draftsMigration = ``;
