CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media_files` (
	`media_id` text PRIMARY KEY NOT NULL,
	`upload_state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `media_files_by_state` ON `media_files` (`upload_state`);--> statement-breakpoint
CREATE TABLE `opening_summaries` (
	`opening_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`stage` text NOT NULL,
	`piece_count` integer NOT NULL,
	`checked_count` integer NOT NULL,
	`last_edited_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `opening_summaries_by_project` ON `opening_summaries` (`project_id`);--> statement-breakpoint
CREATE TABLE `project_summaries` (
	`project_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`site_address` text NOT NULL,
	`client_id` text NOT NULL,
	`client_name` text NOT NULL,
	`status` text NOT NULL,
	`opening_count` integer NOT NULL,
	`stage_counts` text NOT NULL,
	`last_edited_at` text NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `project_summaries_by_order` ON `project_summaries` (`sort_key`,`search_text`);--> statement-breakpoint
CREATE INDEX `project_summaries_by_status` ON `project_summaries` (`status`,`sort_key`,`search_text`);--> statement-breakpoint
CREATE TABLE `records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`parent_id` text,
	`updated_at` text NOT NULL,
	`updated_by` text,
	`deleted_at` text,
	`is_local_edit` integer NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_by_parent` ON `records` (`type`,`parent_id`,`id`);--> statement-breakpoint
CREATE INDEX `records_by_deletion` ON `records` (`type`,`deleted_at`) WHERE deleted_at IS NOT NULL;--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `sync_notices` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`is_announced` integer DEFAULT false NOT NULL,
	`previous_record` text NOT NULL,
	`current_record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`push_order` integer NOT NULL,
	`byte_count` integer NOT NULL,
	`error_code` text,
	`server_record` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `sync_queue_by_order` ON `sync_queue` (`error_code`,`push_order`);