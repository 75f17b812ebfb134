/**
 * Unsaved diary text, on this device only. target_id is the id of the edited entry, or of the tour
 * or place that a new entry is for.
 */
export const draftsMigration = `
CREATE TABLE diary_drafts (target_id TEXT PRIMARY KEY, data TEXT NOT NULL);

CREATE TRIGGER erase_tour_draft AFTER DELETE ON tours BEGIN
  DELETE FROM diary_drafts WHERE target_id = old.id;
END;

CREATE TRIGGER erase_place_draft AFTER DELETE ON places BEGIN
  DELETE FROM diary_drafts WHERE target_id = old.id;
END;

CREATE TRIGGER erase_entry_draft AFTER DELETE ON diary BEGIN
  DELETE FROM diary_drafts WHERE target_id = old.id;
END;
`;
