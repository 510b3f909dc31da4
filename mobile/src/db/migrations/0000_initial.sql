CREATE TABLE `food_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`meal_id` text NOT NULL,
	`item_index` integer NOT NULL,
	`name` text NOT NULL,
	`grams` real,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`barcode` text
);
--> statement-breakpoint
CREATE INDEX `food_items_unsynced` ON `food_items` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `food_items_meal_id` ON `food_items` (`meal_id`);--> statement-breakpoint
CREATE INDEX `food_items_barcode` ON `food_items` (`barcode`);--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`eaten_at` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`method` text NOT NULL,
	`photo_path` text
);
--> statement-breakpoint
CREATE INDEX `meals_unsynced` ON `meals` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `meals_eaten_at` ON `meals` (`eaten_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`record_type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	PRIMARY KEY(`record_type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tombstones_unsynced` ON `tombstones` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`display_name` text,
	`birth_year` integer,
	`sex` text,
	`height_cm` real,
	`start_weight_kg` real,
	`start_weight_date` text,
	`goal_weight_kg` real,
	`unit_system` text NOT NULL,
	`fitness_level` text,
	`equipment` text,
	`location` text,
	`protein_target_g` real,
	`calorie_target_kcal` real,
	`enabled_sites` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_dailies` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`date` text NOT NULL,
	`steps` integer,
	`sleep_minutes` integer,
	`hrv_ms` real,
	`hrv_method` text,
	`resting_hr` integer
);
--> statement-breakpoint
CREATE INDEX `health_dailies_unsynced` ON `health_dailies` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `health_dailies_date` ON `health_dailies` (`date`);--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`kind` text NOT NULL,
	`achieved_at` text NOT NULL,
	`shown` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `report_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`created_at` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `report_logs_unsynced` ON `report_logs` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE TABLE `symptoms` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`type` text NOT NULL,
	`custom_text` text,
	`severity` integer NOT NULL,
	`occurred_at` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `symptoms_unsynced` ON `symptoms` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `symptoms_occurred_at` ON `symptoms` (`occurred_at`);--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`date` text NOT NULL,
	`weight_kg` real NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weight_entries_unsynced` ON `weight_entries` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `weight_entries_date` ON `weight_entries` (`date`);--> statement-breakpoint
CREATE TABLE `dose_levels` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`medication_id` text NOT NULL,
	`amount_mg` real NOT NULL,
	`start_date` text NOT NULL,
	`change_reason` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `dose_levels_unsynced` ON `dose_levels` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`medication_id` text NOT NULL,
	`taken_at` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`amount_mg` real NOT NULL,
	`site` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `dose_logs_unsynced` ON `dose_logs` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `dose_logs_taken_at` ON `dose_logs` (`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_site` ON `dose_logs` (`site`,`taken_at`);--> statement-breakpoint
CREATE TABLE `dose_schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`medication_id` text NOT NULL,
	`schedule_type` text NOT NULL,
	`dose_weekdays` text NOT NULL,
	`interval_days` integer,
	`start_date` text NOT NULL,
	`end_date` text,
	`pause_reason` text
);
--> statement-breakpoint
CREATE INDEX `dose_schedules_unsynced` ON `dose_schedules` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`name` text NOT NULL,
	`product_id` text,
	`form` text NOT NULL,
	`reminder_time` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `medications_unsynced` ON `medications` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE TABLE `planned_exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`plan_id` text NOT NULL,
	`day` integer NOT NULL,
	`exercise_index` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`name` text NOT NULL,
	`sets` integer NOT NULL,
	`rep_min` integer NOT NULL,
	`rep_max` integer NOT NULL,
	`target_weight_kg` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `planned_exercises_unsynced` ON `planned_exercises` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `planned_exercises_plan_id` ON `planned_exercises` (`plan_id`);--> statement-breakpoint
CREATE TABLE `set_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`planned_exercise_id` text NOT NULL,
	`session_date` text NOT NULL,
	`set_index` integer NOT NULL,
	`reps` integer NOT NULL,
	`weight_kg` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `set_logs_unsynced` ON `set_logs` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);--> statement-breakpoint
CREATE INDEX `set_logs_exercise_date` ON `set_logs` (`planned_exercise_id`,`session_date`);--> statement-breakpoint
CREATE INDEX `set_logs_session_date` ON `set_logs` (`session_date`);--> statement-breakpoint
CREATE TABLE `workout_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`rejection_reason` text,
	`name` text NOT NULL,
	`created_at` text NOT NULL,
	`weeks` integer NOT NULL,
	`days_per_week` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workout_plans_unsynced` ON `workout_plans` (`updated_at`) WHERE (is_pending = 1 or rejection_reason is not null);