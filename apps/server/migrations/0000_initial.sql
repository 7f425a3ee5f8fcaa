CREATE TABLE "account_codes" (
	"account_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "account_codes_account_id_purpose_pk" PRIMARY KEY("account_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"is_verified" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pilot_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airspace_sources" (
	"name" text PRIMARY KEY NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airspaces" (
	"source_name" text NOT NULL,
	"id" text NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL,
	"definition" json NOT NULL,
	CONSTRAINT "airspaces_source_name_id_pk" PRIMARY KEY("source_name","id")
);
--> statement-breakpoint
CREATE TABLE "competitions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"organiser_id" uuid,
	"name" text NOT NULL,
	"rules" text NOT NULL,
	"scoring" text NOT NULL,
	"starts_at" date NOT NULL,
	"ends_at" date NOT NULL,
	"best_flight_count" integer,
	"wing_classes" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"competition_id" uuid NOT NULL,
	"pilot_id" uuid NOT NULL,
	"score" double precision DEFAULT 0 NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entries_pilot_id_competition_id_pk" PRIMARY KEY("pilot_id","competition_id")
);
--> statement-breakpoint
CREATE TABLE "flight_exclusions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"pilot_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"pilot_id" uuid PRIMARY KEY NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"purchased_at" date,
	"retired" boolean NOT NULL,
	"prior_hours" double precision NOT NULL,
	"prior_flight_count" integer NOT NULL,
	"repack_due_at" date,
	"repack_interval_months" integer,
	"wing_class" text,
	"trim_speed_kmh" double precision,
	"sink_rate_mps" double precision
);
--> statement-breakpoint
CREATE TABLE "flights" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pilot_id" uuid NOT NULL,
	"source" text NOT NULL,
	"track_sha256" text,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"visibility" text NOT NULL,
	"notes" text NOT NULL,
	"site_id" uuid,
	"site_name" text NOT NULL,
	"equipment_id" uuid,
	"harness_id" uuid,
	"reserve_id" uuid,
	"motor_id" uuid,
	"manual_distance_m" integer,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"track_file_key" text,
	"analysis_version" integer,
	"local_date" date NOT NULL,
	"duration_ms" bigint NOT NULL,
	"distance_m" integer,
	"free_distance_m" integer,
	"max_alt_m" integer,
	"gain_m" integer,
	"max_speed_kmh" double precision,
	"avg_speed_kmh" double precision,
	"max_climb_ms" double precision,
	"max_sink_ms" double precision,
	"takeoff_lat" double precision,
	"takeoff_lon" double precision,
	"thumbnail" text,
	"xc_route" jsonb,
	CONSTRAINT "end_at_follows_start_at" CHECK (end_at >= start_at),
	CONSTRAINT "start_at_is_plausible" CHECK (start_at between '1900-01-01Z' and '2200-01-01Z'),
	CONSTRAINT "only_manual_flights_lack_a_track" CHECK ((source = 'manual') = (track_sha256 is null)),
	CONSTRAINT "manual_distance_needs_manual_source" CHECK (source = 'manual' or manual_distance_m is null)
);
--> statement-breakpoint
CREATE TABLE "follow_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pilot_id" uuid NOT NULL,
	"label" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forecasts" (
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"is_fetching" boolean NOT NULL,
	"forecast" jsonb,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "forecasts_lat_lon_pk" PRIMARY KEY("lat","lon")
);
--> statement-breakpoint
CREATE TABLE "live_positions" (
	"pilot_id" uuid PRIMARY KEY NOT NULL,
	"t" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"alt_m" integer,
	"speed_kmh" double precision,
	"state" text NOT NULL,
	"source" text NOT NULL,
	"state_changed_at" timestamp with time zone NOT NULL,
	"last_flying_at" timestamp with time zone,
	"last_phone_flying_at" timestamp with time zone,
	"timed_out_fix_at" timestamp with time zone,
	"is_no_response_alert_sent" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trail_points" (
	"pilot_id" uuid NOT NULL,
	"t" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"alt_m" integer,
	CONSTRAINT "trail_points_pilot_id_t_pk" PRIMARY KEY("pilot_id","t")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"is_requester_retrieve" boolean DEFAULT false NOT NULL,
	"is_addressee_retrieve" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"turnpoints" jsonb NOT NULL,
	"race" jsonb,
	"optimised_distance_m" integer NOT NULL,
	"date" date,
	"published" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plan_id" uuid,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"turnpoints" jsonb NOT NULL,
	"race" jsonb,
	"optimised_distance_m" integer NOT NULL,
	"start_lat" double precision NOT NULL,
	"start_lon" double precision NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shared_routes_planId_unique" UNIQUE("plan_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text DEFAULT '' NOT NULL,
	"wing_class" text NOT NULL,
	"home_site_id" uuid,
	"phone_number" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"default_visibility" text NOT NULL,
	"live_share" text NOT NULL,
	"auto_share_on_takeoff" boolean NOT NULL,
	"position_timeout_minutes" integer,
	"distance_unit" text NOT NULL,
	"altitude_unit" text NOT NULL,
	"speed_unit" text NOT NULL,
	"vario_unit" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_tokens_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "landing_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pilot_id" uuid NOT NULL,
	"status" text NOT NULL,
	"reported_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lift_offers" (
	"report_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	CONSTRAINT "lift_offers_report_id_driver_id_pk" PRIMARY KEY("report_id","driver_id")
);
--> statement-breakpoint
CREATE TABLE "sos_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pilot_id" uuid NOT NULL,
	"pressed_at" timestamp with time zone NOT NULL,
	"position" jsonb,
	"cancelled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sos_views" (
	"sos_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	CONSTRAINT "sos_views_sos_id_viewer_id_pk" PRIMARY KEY("sos_id","viewer_id")
);
--> statement-breakpoint
CREATE TABLE "site_clusters" (
	"level" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"site_count" integer NOT NULL,
	"lat_sum" double precision NOT NULL,
	"lon_sum" double precision NOT NULL,
	CONSTRAINT "site_clusters_level_x_y_pk" PRIMARY KEY("level","x","y")
);
--> statement-breakpoint
CREATE TABLE "site_confirmations" (
	"site_id" uuid NOT NULL,
	"pilot_id" uuid NOT NULL,
	CONSTRAINT "site_confirmations_site_id_pilot_id_pk" PRIMARY KEY("site_id","pilot_id")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"search_words" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_name, ' '))) STORED,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"alt_m" integer,
	"wind_dirs" text[] NOT NULL,
	"notes" text NOT NULL,
	"attribution" text DEFAULT '' NOT NULL,
	"status" text NOT NULL,
	"confirmations" integer DEFAULT 0 NOT NULL,
	"created_by" uuid
);
--> statement-breakpoint
CREATE TABLE "sync_receipts" (
	"session_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"id" uuid NOT NULL,
	"sequence_number" bigint NOT NULL,
	"client_updated_at" jsonb NOT NULL,
	"server_updated_at" jsonb NOT NULL,
	CONSTRAINT "sync_receipts_session_id_entity_type_id_pk" PRIMARY KEY("session_id","entity_type","id")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"pilot_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sync_records_pilot_id_entity_type_id_pk" PRIMARY KEY("pilot_id","entity_type","id")
);
--> statement-breakpoint
CREATE TABLE "sync_revisions" (
	"pilot_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "sync_revisions_pilot_id_revision_pk" PRIMARY KEY("pilot_id","revision")
);
--> statement-breakpoint
CREATE TABLE "ogn_devices" (
	"device_id" text PRIMARY KEY NOT NULL,
	"downloaded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tracker_fixes" (
	"tracker_id" uuid NOT NULL,
	"pilot_id" uuid NOT NULL,
	"t" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"alt_m" double precision,
	"height_above_ground_m" double precision,
	"state" text,
	CONSTRAINT "tracker_fixes_tracker_id_t_pk" PRIMARY KEY("tracker_id","t")
);
--> statement-breakpoint
CREATE TABLE "tracker_providers" (
	"type" text PRIMARY KEY NOT NULL,
	"next_request_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trackers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"device_id" text NOT NULL,
	"token_hash" text,
	"paired_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone,
	"error_code" text,
	"last_track_end_at" timestamp with time zone,
	"last_fix_at" timestamp with time zone,
	"landed_at" timestamp with time zone,
	"status" text DEFAULT 'normal' NOT NULL,
	"status_at" timestamp with time zone NOT NULL,
	"status_event_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"next_poll_at" timestamp with time zone,
	"failed_poll_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_pilot_id_accounts_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "airspaces" ADD CONSTRAINT "airspaces_source_name_airspace_sources_name_fk" FOREIGN KEY ("source_name") REFERENCES "public"."airspace_sources"("name") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competitions" ADD CONSTRAINT "competitions_organiser_id_profiles_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_exclusions" ADD CONSTRAINT "flight_exclusions_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_exclusions" ADD CONSTRAINT "flight_exclusions_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_links" ADD CONSTRAINT "follow_links_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_points" ADD CONSTRAINT "trail_points_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_profiles_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_profiles_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_routes" ADD CONSTRAINT "shared_routes_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_accounts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_id_profiles_id_fk" FOREIGN KEY ("id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "landing_reports" ADD CONSTRAINT "landing_reports_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lift_offers" ADD CONSTRAINT "lift_offers_report_id_landing_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."landing_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lift_offers" ADD CONSTRAINT "lift_offers_driver_id_profiles_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_events" ADD CONSTRAINT "sos_events_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_views" ADD CONSTRAINT "sos_views_sos_id_sos_events_id_fk" FOREIGN KEY ("sos_id") REFERENCES "public"."sos_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_views" ADD CONSTRAINT "sos_views_viewer_id_profiles_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_confirmations" ADD CONSTRAINT "site_confirmations_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_confirmations" ADD CONSTRAINT "site_confirmations_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_receipts" ADD CONSTRAINT "sync_receipts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_revisions" ADD CONSTRAINT "sync_revisions_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracker_fixes" ADD CONSTRAINT "tracker_fixes_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracker_fixes" ADD CONSTRAINT "tracker_fixes_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_pilot_id_index" ON "sessions" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "airspaces_box_index" ON "airspaces" USING gist (box(point(west, south), point(east, north)));--> statement-breakpoint
CREATE INDEX "competitions_organiser_id_index" ON "competitions" USING btree ("organiser_id");--> statement-breakpoint
CREATE INDEX "entries_competition_id_score_pilot_id_index" ON "entries" USING btree ("competition_id","score" DESC NULLS FIRST,"pilot_id");--> statement-breakpoint
CREATE INDEX "flight_exclusions_pilot_id_competition_id_index" ON "flight_exclusions" USING btree ("pilot_id","competition_id");--> statement-breakpoint
CREATE INDEX "equipment_owner_id_index" ON "equipment" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "flights_pilot_id_start_at_index" ON "flights" USING btree ("pilot_id","start_at");--> statement-breakpoint
CREATE INDEX "flights_site_id_start_at_index" ON "flights" USING btree ("site_id","start_at");--> statement-breakpoint
CREATE INDEX "flights_start_at_index" ON "flights" USING btree ("start_at");--> statement-breakpoint
CREATE INDEX "flights_track_sha256_index" ON "flights" USING btree ("track_sha256");--> statement-breakpoint
CREATE INDEX "follow_links_pilot_id_index" ON "follow_links" USING btree ("pilot_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_requester_id_addressee_id_index" ON "friendships" USING btree ("requester_id","addressee_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair_index" ON "friendships" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id)) WHERE status <> 'blocked';--> statement-breakpoint
CREATE INDEX "plans_owner_id_index" ON "plans" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shared_routes_published_at_index" ON "shared_routes" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "landing_reports_pilot_id_reported_at_index" ON "landing_reports" USING btree ("pilot_id","reported_at");--> statement-breakpoint
CREATE INDEX "sos_events_pilot_id_index" ON "sos_events" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "site_confirmations_pilot_id_index" ON "site_confirmations" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "sites_position_index" ON "sites" USING gist (point(lon, lat));--> statement-breakpoint
CREATE INDEX "sites_search_words_index" ON "sites" USING gin ("search_words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "sites_search_name_id_index" ON "sites" USING btree ("search_name","id");--> statement-breakpoint
CREATE INDEX "sites_created_by_index" ON "sites" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "sync_records_pilot_id_revision_index" ON "sync_records" USING btree ("pilot_id","revision");--> statement-breakpoint
CREATE INDEX "tracker_fixes_pilot_id_index" ON "tracker_fixes" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "trackers_owner_id_index" ON "trackers" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "trackers_type_next_poll_at_index" ON "trackers" USING btree ("type","next_poll_at");--> statement-breakpoint
CREATE UNIQUE INDEX "trackers_token_hash_index" ON "trackers" USING btree ("token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "trackers_device_index" ON "trackers" USING btree ("type",lower(device_id));