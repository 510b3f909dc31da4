CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"apple_subject" text,
	"encrypted_apple_refresh_token" text,
	"referral_code" text NOT NULL,
	"billing_id" uuid NOT NULL,
	"has_ai_consent" boolean NOT NULL,
	"latest_version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_apple_subject_unique" UNIQUE("apple_subject"),
	CONSTRAINT "users_referral_code_unique" UNIQUE("referral_code"),
	CONSTRAINT "users_billing_id_unique" UNIQUE("billing_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"barcode" char(14) PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"kcal" double precision NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision,
	"fat_g" double precision,
	"unit" text NOT NULL,
	"serving_size" double precision
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"subject_hash" text NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limits_subject_hash_name_pk" PRIMARY KEY("subject_hash","name")
);
--> statement-breakpoint
CREATE TABLE "bearer_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_push_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referral_credits" (
	"user_id" uuid NOT NULL,
	"referral_id" uuid NOT NULL,
	"role" text NOT NULL,
	"redeemed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "referral_credits_user_id_referral_id_pk" PRIMARY KEY("user_id","referral_id")
);
--> statement-breakpoint
CREATE TABLE "subscription_periods" (
	"user_id" uuid NOT NULL,
	"billing_store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"period_id" text NOT NULL,
	"product_id" text NOT NULL,
	"is_trial" boolean NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"reported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscription_periods_pk" PRIMARY KEY("billing_store","purchase_id","period_id")
);
--> statement-breakpoint
CREATE TABLE "dose_levels" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"medication_id" text NOT NULL,
	"amount_mg" double precision NOT NULL,
	"start_date" date NOT NULL,
	"change_reason" text,
	"note" text,
	CONSTRAINT "dose_levels_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "dose_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"medication_id" text NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"amount_mg" double precision NOT NULL,
	"site" text,
	"note" text,
	CONSTRAINT "dose_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "dose_schedules" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"medication_id" text NOT NULL,
	"schedule_type" text NOT NULL,
	"dose_weekdays" integer[] NOT NULL,
	"interval_days" integer,
	"start_date" date NOT NULL,
	"end_date" date,
	"pause_reason" text,
	CONSTRAINT "dose_schedules_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "food_items" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"meal_id" text NOT NULL,
	"item_index" integer NOT NULL,
	"name" text NOT NULL,
	"grams" double precision,
	"kcal" double precision NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"barcode" text,
	CONSTRAINT "food_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "health_dailies" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"steps" integer,
	"sleep_minutes" integer,
	"hrv_ms" double precision,
	"hrv_method" text,
	"resting_hr" integer,
	CONSTRAINT "health_dailies_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "meals" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"eaten_at" timestamp (3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"method" text NOT NULL,
	"photo_path" text,
	CONSTRAINT "meals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "medications" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"product_id" text,
	"form" text NOT NULL,
	"reminder_time" text NOT NULL,
	CONSTRAINT "medications_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	"achieved_at" timestamp (3) with time zone NOT NULL,
	"shown" boolean NOT NULL,
	CONSTRAINT "milestones_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "planned_exercises" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"plan_id" text NOT NULL,
	"day" integer NOT NULL,
	"exercise_index" integer NOT NULL,
	"exercise_id" text NOT NULL,
	"name" text NOT NULL,
	"sets" integer NOT NULL,
	"rep_min" integer NOT NULL,
	"rep_max" integer NOT NULL,
	"target_weight_kg" double precision NOT NULL,
	CONSTRAINT "planned_exercises_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"display_name" text,
	"birth_year" integer,
	"sex" text,
	"height_cm" double precision,
	"start_weight_kg" double precision,
	"start_weight_date" date,
	"goal_weight_kg" double precision,
	"unit_system" text NOT NULL,
	"fitness_level" text,
	"equipment" text[],
	"location" text,
	"protein_target_g" double precision,
	"calorie_target_kcal" double precision,
	"enabled_sites" text[] NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "report_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "report_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "set_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"planned_exercise_id" text NOT NULL,
	"session_date" date NOT NULL,
	"set_index" integer NOT NULL,
	"reps" integer NOT NULL,
	"weight_kg" double precision NOT NULL,
	CONSTRAINT "set_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "symptoms" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"type" text NOT NULL,
	"custom_text" text,
	"severity" integer NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"note" text,
	CONSTRAINT "symptoms_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"record_type" text NOT NULL,
	CONSTRAINT "tombstones_user_id_record_type_id_pk" PRIMARY KEY("user_id","record_type","id")
);
--> statement-breakpoint
CREATE TABLE "weight_entries" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"weight_kg" double precision NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "weight_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workout_plans" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"weeks" integer NOT NULL,
	"days_per_week" integer NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "workout_plans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "bearer_tokens" ADD CONSTRAINT "bearer_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referral_credits" ADD CONSTRAINT "referral_credits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_periods" ADD CONSTRAINT "subscription_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_levels" ADD CONSTRAINT "dose_levels_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_logs" ADD CONSTRAINT "dose_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_schedules" ADD CONSTRAINT "dose_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_items" ADD CONSTRAINT "food_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_dailies" ADD CONSTRAINT "health_dailies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meals" ADD CONSTRAINT "meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_exercises" ADD CONSTRAINT "planned_exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_logs" ADD CONSTRAINT "report_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "symptoms" ADD CONSTRAINT "symptoms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_entries" ADD CONSTRAINT "weight_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_plans" ADD CONSTRAINT "workout_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bearer_tokens_user_id_index" ON "bearer_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "referral_credits_referee_unique" ON "referral_credits" USING btree ("user_id") WHERE "referral_credits"."role" = 'referee';--> statement-breakpoint
CREATE INDEX "subscription_periods_user_id_index" ON "subscription_periods" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dose_levels_user_id_version_index" ON "dose_levels" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "dose_logs_user_id_version_index" ON "dose_logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "dose_schedules_user_id_version_index" ON "dose_schedules" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "food_items_user_id_version_index" ON "food_items" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "health_dailies_user_id_version_index" ON "health_dailies" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "meals_user_id_version_index" ON "meals" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "medications_user_id_version_index" ON "medications" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "milestones_user_id_version_index" ON "milestones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "planned_exercises_user_id_version_index" ON "planned_exercises" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "profiles_user_id_version_index" ON "profiles" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "report_logs_user_id_version_index" ON "report_logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "set_logs_user_id_version_index" ON "set_logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "symptoms_user_id_version_index" ON "symptoms" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "tombstones_user_id_version_index" ON "tombstones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "weight_entries_user_id_version_index" ON "weight_entries" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "workout_plans_user_id_version_index" ON "workout_plans" USING btree ("user_id","version");