CREATE TABLE `log_batches` (
	`session_id` text NOT NULL,
	`first_row_index` integer NOT NULL,
	`data` blob NOT NULL,
	PRIMARY KEY(`session_id`, `first_row_index`),
	FOREIGN KEY (`session_id`) REFERENCES `log_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `log_chunks` (
	`session_id` text NOT NULL,
	`column_index` integer NOT NULL,
	`first_row_index` integer NOT NULL,
	`data` blob NOT NULL,
	PRIMARY KEY(`session_id`, `column_index`, `first_row_index`),
	FOREIGN KEY (`session_id`) REFERENCES `log_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `log_details` (
	`session_id` text PRIMARY KEY NOT NULL,
	`details` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `log_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `log_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`note` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`state` text NOT NULL,
	`source` text NOT NULL,
	`row_count` integer NOT NULL,
	`channel_count` integer NOT NULL,
	`duration_ms` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pids` (
	`id` text PRIMARY KEY NOT NULL,
	`sort_index` integer NOT NULL,
	`name` text NOT NULL,
	`variable` text NOT NULL,
	`mode` text NOT NULL,
	`controller` text NOT NULL,
	`identifier_hex` text NOT NULL,
	`byte_length` integer NOT NULL,
	`signed` integer NOT NULL,
	`byte_order` text NOT NULL,
	`value_type` text NOT NULL,
	`scale` real NOT NULL,
	`offset` real NOT NULL,
	`expression` text,
	`unit` text NOT NULL,
	`is_unit_fixed` integer NOT NULL,
	`decimal_places` integer,
	`range_min` real NOT NULL,
	`range_max` real NOT NULL,
	`warn_min` real,
	`warn_max` real,
	`tab_field` text NOT NULL,
	`enabled` integer NOT NULL,
	`is_priority` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pids_variable_unique` ON `pids` (`variable`);