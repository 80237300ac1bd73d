CREATE TABLE "sign_in_links" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"apple_sub" text,
	"apple_refresh_token" text,
	"handle" text,
	"display_name" text NOT NULL,
	"units" text DEFAULT 'kmh' NOT NULL,
	"rider_weight_kg" double precision,
	"badge_level" smallint DEFAULT 0 NOT NULL,
	"rules_accepted_at" timestamp (3) with time zone,
	"banned_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_appleSub_unique" UNIQUE("apple_sub"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "chat_rooms" (
	"spot_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"spot_id" uuid NOT NULL,
	"user_id" uuid,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"position" integer NOT NULL,
	"revision" integer NOT NULL,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"subject" text NOT NULL,
	"hits" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "foils" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"name" text NOT NULL,
	"wing_area_cm2" integer NOT NULL,
	"span_mm" integer NOT NULL,
	"mast_cm" integer NOT NULL,
	"shared" boolean DEFAULT false NOT NULL,
	"catalogue_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"user_id" uuid NOT NULL,
	"content_id" uuid NOT NULL,
	CONSTRAINT "removals_user_id_content_id_pk" PRIMARY KEY("user_id","content_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"kind" text NOT NULL,
	"content_id" uuid NOT NULL,
	"author_id" uuid,
	"author_name" text,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_once" UNIQUE("content_id","kind","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "deleted_sessions_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "session_analyses" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"outline" text NOT NULL,
	"analysis" json NOT NULL,
	"track" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_figures" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"simulated" boolean NOT NULL,
	"method" text NOT NULL,
	"total_dist_m" double precision NOT NULL,
	"total_time_s" double precision NOT NULL,
	"foil_dist_m" double precision NOT NULL,
	"foil_time_s" double precision NOT NULL,
	"avg_speed_ms" double precision,
	"max_speed_ms" double precision,
	"max_3s_speed_ms" double precision,
	"pump_count" integer,
	"avg_pump_hz" double precision,
	"dist_per_pump_m" double precision,
	"glide_count" integer,
	"longest_glide_s" double precision,
	"avg_hr" double precision,
	"max_hr" double precision,
	"power_w" double precision,
	"mean_cubed_speed" double precision,
	"mean_inverse_speed" double precision,
	"run_count" integer NOT NULL,
	"longest_run_s" double precision,
	"longest_run_m" double precision,
	"most_run_pumps" integer,
	"start_attempts" integer NOT NULL,
	"start_successes" integer NOT NULL,
	"gps_coverage" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_recordings" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"size_bytes" integer NOT NULL,
	"gzip" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text,
	"status" text NOT NULL,
	"simulated" boolean NOT NULL,
	"raw_distance_m" double precision NOT NULL,
	"foil_id" uuid,
	"spot_id" uuid,
	"lat" double precision,
	"lon" double precision,
	"note" text DEFAULT '' NOT NULL,
	"shared" boolean DEFAULT false NOT NULL,
	"overrides" json DEFAULT '[]'::json NOT NULL,
	"inputs_id" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_figures" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"stats" json NOT NULL,
	"outline" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spot_bests" (
	"user_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"metric" text NOT NULL,
	"year" smallint NOT NULL,
	"value" double precision NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "spot_bests_user_id_spot_id_metric_year_pk" PRIMARY KEY("user_id","spot_id","metric","year")
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD CONSTRAINT "sign_in_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_rooms" ADD CONSTRAINT "chat_rooms_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_spot_id_chat_rooms_spot_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."chat_rooms"("spot_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "foils" ADD CONSTRAINT "foils_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_sessions" ADD CONSTRAINT "deleted_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_analyses" ADD CONSTRAINT "session_analyses_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_figures" ADD CONSTRAINT "session_figures_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_figures" ADD CONSTRAINT "session_figures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_recordings" ADD CONSTRAINT "session_recordings_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_foil_id_foils_id_fk" FOREIGN KEY ("foil_id") REFERENCES "public"."foils"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_figures" ADD CONSTRAINT "shared_figures_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_bests" ADD CONSTRAINT "spot_bests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_bests" ADD CONSTRAINT "spot_bests_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_bests" ADD CONSTRAINT "spot_bests_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_banned" ON "users" USING btree ("id") WHERE "users"."banned_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_position" ON "messages" USING btree ("spot_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_revision" ON "messages" USING btree ("spot_id","revision");--> statement-breakpoint
CREATE INDEX "messages_user" ON "messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rate_limits_resets_at" ON "rate_limits" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "feedback_newest" ON "feedback" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_user" ON "feedback" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "foils_owner" ON "foils" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "foils_shared" ON "foils" USING btree ("shared","name");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_order" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "session_figures_progress" ON "session_figures" USING btree ("user_id","simulated","started_at","session_id","foil_dist_m","foil_time_s","longest_run_m","dist_per_pump_m","pump_count","start_attempts","start_successes");--> statement-breakpoint
CREATE INDEX "session_figures_record_longestRunDist" ON "session_figures" USING btree ("user_id","simulated","longest_run_m" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_longestRunTime" ON "session_figures" USING btree ("user_id","simulated","longest_run_s" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_runPumpCount" ON "session_figures" USING btree ("user_id","simulated","most_run_pumps" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_longestGlide" ON "session_figures" USING btree ("user_id","simulated","longest_glide_s" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_maxSpeed" ON "session_figures" USING btree ("user_id","simulated","max_speed_ms" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_max3s" ON "session_figures" USING btree ("user_id","simulated","max_3s_speed_ms" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_foilDist" ON "session_figures" USING btree ("user_id","simulated","foil_dist_m" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_foilTime" ON "session_figures" USING btree ("user_id","simulated","foil_time_s" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_pumpCount" ON "session_figures" USING btree ("user_id","simulated","pump_count" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_figures_record_power" ON "session_figures" USING btree ("user_id","simulated","power_w" DESC NULLS LAST,"started_at","session_id");--> statement-breakpoint
CREATE INDEX "sessions_history" ON "sessions" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_on_foil" ON "sessions" USING btree ("foil_id","started_at");--> statement-breakpoint
CREATE INDEX "sessions_filter" ON "sessions" USING btree ("user_id","started_at","foil_id","spot_id","id");--> statement-breakpoint
CREATE INDEX "sessions_at_spot" ON "sessions" USING btree ("spot_id","shared","started_at","id");--> statement-breakpoint
CREATE INDEX "spot_bests_ranking" ON "spot_bests" USING btree ("spot_id","metric","year","value");--> statement-breakpoint
CREATE INDEX "spot_bests_session" ON "spot_bests" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "spots_position" ON "spots" USING btree ("lat","lon");--> statement-breakpoint
CREATE INDEX "spots_name" ON "spots" USING btree ("folded_name","id");--> statement-breakpoint
CREATE INDEX "spots_creator" ON "spots" USING btree ("creator_id");