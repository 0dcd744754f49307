CREATE TABLE `backup_records` (
	`project_id` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`uploaded_at` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`format_version` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `field_points` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`label` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`created_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `loose_files` (
	`path` text PRIMARY KEY NOT NULL,
	`staged` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `own_species` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`scientific` text NOT NULL,
	`common` text NOT NULL,
	`family` text NOT NULL,
	`code` text NOT NULL,
	`density_t_m3` real NOT NULL,
	`bef` real NOT NULL,
	`form_factor` real,
	`taper_b1` real,
	`taper_b2` real,
	`taper_b3` real,
	`origins` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`position_from` text,
	`taken_at` text NOT NULL,
	`local_path` text,
	`remote_path` text,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	`plot_id` text GENERATED ALWAYS AS (case when owner_type = 'plot' then owner_id end) STORED,
	`tree_id` text GENERATED ALWAYS AS (case when owner_type = 'tree' then owner_id end) STORED,
	`point_id` text GENERATED ALWAYS AS (case when owner_type = 'point' then owner_id end) STORED,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plot_id`) REFERENCES `plots`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tree_id`) REFERENCES `trees`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`point_id`) REFERENCES `field_points`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_project` ON `photos` (`project_id`,`owner_id`);--> statement-breakpoint
CREATE INDEX `photos_by_plot` ON `photos` (`plot_id`);--> statement-breakpoint
CREATE INDEX `photos_by_tree` ON `photos` (`tree_id`);--> statement-breakpoint
CREATE INDEX `photos_by_point` ON `photos` (`point_id`);--> statement-breakpoint
CREATE TABLE `pilot_values` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`volume_m3_ha` real NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plots` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`code` text NOT NULL,
	`shape` text NOT NULL,
	`size_m2` real NOT NULL,
	`slope_deg` real,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`is_pilot` integer NOT NULL,
	`is_empty` integer NOT NULL,
	`measured_at` text,
	`position` integer NOT NULL,
	`tree_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `plots_by_project` ON `plots` (`project_id`,`position`);--> statement-breakpoint
CREATE UNIQUE INDEX `plots_by_unit` ON `plots` (`unit_id`,`id`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`min_small_end_cm` real NOT NULL,
	`lengths_m` text NOT NULL,
	`priority` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `project_products` (
	`project_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`min_small_end_cm` real NOT NULL,
	`lengths_m` text NOT NULL,
	`priority` integer NOT NULL,
	PRIMARY KEY(`project_id`, `id`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `project_species` (
	`project_id` text NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`scientific` text NOT NULL,
	`common` text NOT NULL,
	`family` text NOT NULL,
	`code` text NOT NULL,
	`density_t_m3` real NOT NULL,
	`bef` real NOT NULL,
	`form_factor` real,
	`taper_b1` real,
	`taper_b2` real,
	`taper_b3` real,
	`origins` text NOT NULL,
	PRIMARY KEY(`project_id`, `id`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`area_ha` real NOT NULL,
	`method` text NOT NULL,
	`plot_shape` text NOT NULL,
	`plot_size_m2` real NOT NULL,
	`stem_measure` text NOT NULL,
	`height_kind` text NOT NULL,
	`form_factor` real NOT NULL,
	`fixed_form_factor` integer NOT NULL,
	`carbon_fraction` real NOT NULL,
	`target_error_pct` real NOT NULL,
	`confidence` real NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`revision` text NOT NULL,
	`base_version` text,
	`sent_version` text
);
--> statement-breakpoint
CREATE TABLE `report_details` (
	`project_id` text PRIMARY KEY NOT NULL,
	`client` text NOT NULL,
	`location` text NOT NULL,
	`author` text NOT NULL,
	`organisation` text NOT NULL,
	`remarks` text NOT NULL,
	`logo` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `taper_points` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`tree_id` text NOT NULL,
	`height_m` real NOT NULL,
	`diameter_cm` real NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tree_id`) REFERENCES `trees`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `taper_points_by_tree` ON `taper_points` (`tree_id`,`height_m`);--> statement-breakpoint
CREATE INDEX `taper_points_by_project` ON `taper_points` (`project_id`);--> statement-breakpoint
CREATE TABLE `trees` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`plot_id` text,
	`number` integer NOT NULL,
	`stem` integer NOT NULL,
	`species_id` text NOT NULL,
	`dbh_cm` real,
	`height_m` real,
	`merch_height_m` real,
	`quality` integer,
	`dead` integer NOT NULL,
	`notes` text NOT NULL,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`draft` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`,`plot_id`) REFERENCES `plots`(`unit_id`,`id`) ON UPDATE cascade ON DELETE cascade,
	FOREIGN KEY (`project_id`,`species_id`) REFERENCES `project_species`(`project_id`,`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "trees_readable" CHECK(merch_height_m <= height_m and number < 1e9 and stem < 1e3)
);
--> statement-breakpoint
CREATE INDEX `trees_by_place` ON `trees` (`unit_id`,`plot_id`,`number`,`stem`);--> statement-breakpoint
CREATE INDEX `trees_by_species` ON `trees` (`project_id`,`species_id`);--> statement-breakpoint
CREATE INDEX `trees_located` ON `trees` (`project_id`) WHERE lat is not null;--> statement-breakpoint
CREATE INDEX `trees_unfinished` ON `trees` (`project_id`) WHERE dbh_cm is null or draft is not null;--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`area_ha` real,
	`type` text NOT NULL,
	`position` integer NOT NULL,
	`tree_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `units_by_project` ON `units` (`project_id`);