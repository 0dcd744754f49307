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

-- A photo with no fix of its own follows the position of what it shows.
CREATE TRIGGER move_plot_photos AFTER UPDATE OF lat, lon ON plots
WHEN old.lat IS NOT new.lat OR old.lon IS NOT new.lon
BEGIN
  UPDATE photos SET lat = new.lat, lon = new.lon, accuracy_m = new.accuracy_m,
    position_from = iif(new.lat IS NULL, NULL, 'plot')
  WHERE coalesce(position_from, 'plot') = 'plot' AND (plot_id = new.id
    OR tree_id IN (SELECT id FROM trees WHERE unit_id = new.unit_id AND plot_id = new.id));
END;

CREATE TRIGGER move_tree_photos AFTER UPDATE OF lat, lon ON trees
WHEN old.lat IS NOT new.lat OR old.lon IS NOT new.lon
BEGIN
  UPDATE photos SET lat = new.lat, lon = new.lon, accuracy_m = new.accuracy_m,
    position_from = iif(new.lat IS NULL, NULL, 'tree')
  WHERE tree_id = new.id AND position_from IS NOT 'gps';
END;

CREATE TRIGGER move_point_photos AFTER UPDATE OF lat, lon ON field_points
WHEN old.lat <> new.lat OR old.lon <> new.lon
BEGIN
  UPDATE photos SET lat = new.lat, lon = new.lon, accuracy_m = new.accuracy_m, position_from = 'point'
  WHERE point_id = new.id AND position_from IS NOT 'gps';
END;
