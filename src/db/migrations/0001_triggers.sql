CREATE TRIGGER count_added_tree AFTER INSERT ON trees WHEN new.dbh_cm IS NOT NULL
BEGIN
  UPDATE units SET tree_count = tree_count + 1 WHERE id = new.unit_id;
  UPDATE plots SET tree_count = tree_count + 1 WHERE id = new.plot_id;
END;

CREATE TRIGGER count_deleted_tree AFTER DELETE ON trees WHEN old.dbh_cm IS NOT NULL
BEGIN
  UPDATE units SET tree_count = tree_count - 1 WHERE id = old.unit_id;
  UPDATE plots SET tree_count = tree_count - 1 WHERE id = old.plot_id;
END;

CREATE TRIGGER count_changed_tree AFTER UPDATE OF dbh_cm, unit_id, plot_id ON trees
WHEN (old.dbh_cm IS NULL) <> (new.dbh_cm IS NULL)
  OR old.unit_id <> new.unit_id
  OR old.plot_id IS NOT new.plot_id
BEGIN
  UPDATE units SET tree_count = tree_count - (old.dbh_cm IS NOT NULL) WHERE id = old.unit_id;
  UPDATE plots SET tree_count = tree_count - (old.dbh_cm IS NOT NULL) WHERE id = old.plot_id;
  UPDATE units SET tree_count = tree_count + (new.dbh_cm IS NOT NULL) WHERE id = new.unit_id;
  UPDATE plots SET tree_count = tree_count + (new.dbh_cm IS NOT NULL) WHERE id = new.plot_id;
END;

CREATE TRIGGER release_photo_file AFTER DELETE ON photos WHEN old.local_path IS NOT NULL
BEGIN
  DELETE FROM loose_files WHERE path = old.local_path;
  INSERT INTO loose_files (path, staged) VALUES (old.local_path, 0);
END;

CREATE TRIGGER claim_photo_file AFTER INSERT ON photos
BEGIN
  DELETE FROM loose_files WHERE path = new.local_path;
END;
