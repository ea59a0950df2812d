CREATE SEQUENCE "public"."catalogue_revision" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"contact_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact" text,
	"username" text NOT NULL,
	"display_name" text NOT NULL,
	"home_country" text,
	"leaderboard_visible" boolean DEFAULT true NOT NULL,
	"share_journal_by_default" boolean DEFAULT false NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"next_time_zone" text,
	"next_time_zone_from" timestamp (3) with time zone,
	"age_confirmed" boolean DEFAULT false NOT NULL,
	"role" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "users_contact_unique" UNIQUE("contact"),
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"rule_type" text NOT NULL,
	"threshold" integer NOT NULL,
	"region_id" text,
	"tier" text NOT NULL,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_badges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"badge_id" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"check_in_id" uuid,
	CONSTRAINT "user_badges_userId_badgeId_unique" UNIQUE("user_id","badge_id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"operator_id" uuid NOT NULL,
	"guided_tour_id" uuid NOT NULL,
	"departure_id" uuid NOT NULL,
	"party_size" integer NOT NULL,
	"amount_minor" integer NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hold_until" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"price_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"duration_min" integer NOT NULL,
	"stop_ids" text[] NOT NULL,
	"meeting_point" text NOT NULL,
	"included" text[] NOT NULL,
	"date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"sales_close_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"operator_name" text NOT NULL,
	"operator_phone" text NOT NULL,
	"country" text NOT NULL,
	"payment_ref" text DEFAULT '' NOT NULL,
	"declined_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"answer_by" timestamp (3) with time zone,
	"check_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"operator_note" text DEFAULT '' NOT NULL,
	"attendance" text,
	"rating" integer
);
--> statement-breakpoint
CREATE TABLE "money_entries" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "money_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"event_id" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"status" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"revision" bigint DEFAULT nextval('catalogue_revision') NOT NULL,
	"title" text NOT NULL,
	"transcript" text DEFAULT '' NOT NULL,
	"member_only" boolean DEFAULT false NOT NULL,
	"audio_key" text NOT NULL,
	"audio_bytes" integer NOT NULL,
	"audio_md5" text NOT NULL,
	"duration_s" integer NOT NULL,
	"region_id" text NOT NULL,
	"winery_id" text,
	"kind" text NOT NULL,
	"topic" text NOT NULL,
	"trigger_lat" double precision NOT NULL,
	"trigger_lng" double precision NOT NULL,
	"trigger_radius_m" integer,
	"narrator_name" text NOT NULL,
	"narrator_role" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "episodes" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"revision" bigint DEFAULT nextval('catalogue_revision') NOT NULL,
	"title" text NOT NULL,
	"transcript" text DEFAULT '' NOT NULL,
	"member_only" boolean DEFAULT false NOT NULL,
	"audio_key" text NOT NULL,
	"audio_bytes" integer NOT NULL,
	"audio_md5" text NOT NULL,
	"duration_s" integer NOT NULL,
	"region_id" text,
	"description" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "regions" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"revision" bigint DEFAULT nextval('catalogue_revision') NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"time_zone" text NOT NULL,
	"bounds" jsonb NOT NULL,
	"intro" text DEFAULT '' NOT NULL,
	"exclusive" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wineries" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"revision" bigint DEFAULT nextval('catalogue_revision') NOT NULL,
	"region_id" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"check_in_radius_m" integer DEFAULT 150 NOT NULL,
	"hours" text,
	"website" text,
	"address" text,
	"summary" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"winery_id" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"private" boolean DEFAULT false NOT NULL,
	"plausible" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_wineries" (
	"user_id" uuid NOT NULL,
	"winery_id" text NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_wineries_user_id_winery_id_pk" PRIMARY KEY("user_id","winery_id")
);
--> statement-breakpoint
CREATE TABLE "concierge_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "concierge_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"sender_role" text NOT NULL,
	"body" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "concierge_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"winery_id" text NOT NULL,
	"date" date NOT NULL,
	"party_size" integer NOT NULL,
	"window" text NOT NULL,
	"notes" text NOT NULL,
	"priority" boolean NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"confirmed_time" text,
	"decline_reason" text,
	"agent_id" uuid,
	"awaits_reply" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audio_files" (
	"audio_key" text PRIMARY KEY NOT NULL,
	"audio_bytes" integer NOT NULL,
	"audio_md5" text NOT NULL,
	"duration_s" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_edits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"record_id" text NOT NULL,
	"title" text NOT NULL,
	"action" text NOT NULL,
	"changes" jsonb NOT NULL,
	"via" text NOT NULL,
	"file_name" text,
	"editor_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_loads" (
	"folder" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cheers" (
	"feed_item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cheers_feed_item_id_user_id_pk" PRIMARY KEY("feed_item_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "feed_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feed_items_type_refId_unique" UNIQUE("type","ref_id")
);
--> statement-breakpoint
CREATE TABLE "unused_files" (
	"key" text PRIMARY KEY NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"user_a" uuid NOT NULL,
	"user_b" uuid NOT NULL,
	"status" text NOT NULL,
	"requested_by" uuid NOT NULL,
	CONSTRAINT "friendships_user_a_user_b_pk" PRIMARY KEY("user_a","user_b"),
	CONSTRAINT "friendships_ordered" CHECK ("friendships"."user_a" < "friendships"."user_b")
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"winery_id" text,
	"wine_name" text NOT NULL,
	"vintage" integer,
	"varietal" text,
	"note" text NOT NULL,
	"rating" integer NOT NULL,
	"photo_key" text,
	"shared" boolean NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sweep_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "counted_wineries" (
	"winery_id" text PRIMARY KEY NOT NULL,
	"region_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "score_tallies" (
	"region_id" text NOT NULL,
	"period" text NOT NULL,
	"score" integer NOT NULL,
	"travellers" integer NOT NULL,
	CONSTRAINT "score_tallies_region_id_period_score_pk" PRIMARY KEY("region_id","period","score")
);
--> statement-breakpoint
CREATE TABLE "standings" (
	"user_id" uuid,
	"region_id" text NOT NULL,
	"period" text NOT NULL,
	"score" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"guided_tour_id" uuid NOT NULL,
	"date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"blocked_seats" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guided_tours" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"title" text NOT NULL,
	"price_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"duration_min" integer NOT NULL,
	"stop_ids" text[] NOT NULL,
	"meeting_point" text NOT NULL,
	"included" text[] NOT NULL,
	"description" text NOT NULL,
	"capacity" integer NOT NULL,
	"cutoff_hours" integer NOT NULL,
	"weekly" jsonb NOT NULL,
	"blackout_dates" text[] NOT NULL,
	"published" boolean NOT NULL,
	"photo_key" text,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"planned_on" date
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"region_id" text NOT NULL,
	"name" text NOT NULL,
	"about" text NOT NULL,
	"phone" text NOT NULL,
	"vetted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "operators_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "problem_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"winery_id" text NOT NULL,
	"kind" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "road_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sha256" text NOT NULL,
	"bytes" integer NOT NULL,
	"status" text NOT NULL,
	"cells" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"percent" integer DEFAULT 0 NOT NULL,
	"problem" text,
	"added_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clip_plays" (
	"tour_id" uuid NOT NULL,
	"clip_id" text NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clip_plays_tour_id_clip_id_pk" PRIMARY KEY("tour_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "tour_legs" (
	"tour_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"from_id" text NOT NULL,
	"to_id" text NOT NULL,
	"distance_m" integer NOT NULL,
	"duration_s" integer NOT NULL,
	"geometry" text NOT NULL,
	"clip_ids" text[] NOT NULL,
	"turns" jsonb NOT NULL,
	CONSTRAINT "tour_legs_tour_id_index_pk" PRIMARY KEY("tour_id","index")
);
--> statement-breakpoint
CREATE TABLE "tours" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"loop" boolean NOT NULL,
	"status" text NOT NULL,
	"stop_ids" text[] NOT NULL,
	"leave_at" jsonb,
	"stay_minutes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"roads" text,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"total_distance_m" integer NOT NULL,
	"total_duration_s" integer NOT NULL,
	"legs_done" integer DEFAULT 0 NOT NULL,
	"leg_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_badge_id_badges_id_fk" FOREIGN KEY ("badge_id") REFERENCES "public"."badges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_check_in_id_check_ins_id_fk" FOREIGN KEY ("check_in_id") REFERENCES "public"."check_ins"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_guided_tour_id_guided_tours_id_fk" FOREIGN KEY ("guided_tour_id") REFERENCES "public"."guided_tours"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_departure_id_departures_id_fk" FOREIGN KEY ("departure_id") REFERENCES "public"."departures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "money_entries" ADD CONSTRAINT "money_entries_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "money_entries" ADD CONSTRAINT "money_entries_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_winery_id_wineries_id_fk" FOREIGN KEY ("winery_id") REFERENCES "public"."wineries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "episodes" ADD CONSTRAINT "episodes_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wineries" ADD CONSTRAINT "wineries_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_winery_id_wineries_id_fk" FOREIGN KEY ("winery_id") REFERENCES "public"."wineries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_wineries" ADD CONSTRAINT "saved_wineries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_wineries" ADD CONSTRAINT "saved_wineries_winery_id_wineries_id_fk" FOREIGN KEY ("winery_id") REFERENCES "public"."wineries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_messages" ADD CONSTRAINT "concierge_messages_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_requests" ADD CONSTRAINT "concierge_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_requests" ADD CONSTRAINT "concierge_requests_winery_id_wineries_id_fk" FOREIGN KEY ("winery_id") REFERENCES "public"."wineries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_requests" ADD CONSTRAINT "concierge_requests_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalogue_edits" ADD CONSTRAINT "catalogue_edits_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_feed_item_id_feed_items_id_fk" FOREIGN KEY ("feed_item_id") REFERENCES "public"."feed_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_a_users_id_fk" FOREIGN KEY ("user_a") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_b_users_id_fk" FOREIGN KEY ("user_b") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_winery_id_wineries_id_fk" FOREIGN KEY ("winery_id") REFERENCES "public"."wineries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_photo_key_photos_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_wineries" ADD CONSTRAINT "counted_wineries_winery_id_wineries_id_fk" FOREIGN KEY ("winery_id") REFERENCES "public"."wineries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standings" ADD CONSTRAINT "standings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_guided_tour_id_guided_tours_id_fk" FOREIGN KEY ("guided_tour_id") REFERENCES "public"."guided_tours"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guided_tours" ADD CONSTRAINT "guided_tours_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operators" ADD CONSTRAINT "operators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operators" ADD CONSTRAINT "operators_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_winery_id_wineries_id_fk" FOREIGN KEY ("winery_id") REFERENCES "public"."wineries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_plays" ADD CONSTRAINT "clip_plays_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tour_legs" ADD CONSTRAINT "tour_legs_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tours" ADD CONSTRAINT "tours_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_expires_at_id_index" ON "entitlements" USING btree ("expires_at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_contact_hash_id_index" ON "sign_in_codes" USING btree ("contact_hash","id");--> statement-breakpoint
CREATE INDEX "users_username_prefix" ON "users" USING btree ("username" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role") WHERE role is not null;--> statement-breakpoint
CREATE INDEX "users_closed_at_index" ON "users" USING btree ("closed_at") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "user_badges_badge_id_index" ON "user_badges" USING btree ("badge_id");--> statement-breakpoint
CREATE INDEX "user_badges_check_in_id_index" ON "user_badges" USING btree ("check_in_id");--> statement-breakpoint
CREATE INDEX "bookings_seats_index" ON "bookings" USING btree ("departure_id","status","hold_until","party_size");--> statement-breakpoint
CREATE INDEX "bookings_calendar_index" ON "bookings" USING btree ("guided_tour_id","starts_at","departure_id","status","hold_until","party_size");--> statement-breakpoint
CREATE INDEX "bookings_user_id_starts_at_id_index" ON "bookings" USING btree ("user_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_operator_id_created_at_id_index" ON "bookings" USING btree ("operator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_hold_until_index" ON "bookings" USING btree ("hold_until") WHERE status = 'pendingPayment';--> statement-breakpoint
CREATE INDEX "bookings_answer_by_index" ON "bookings" USING btree ("answer_by") WHERE status = 'paid';--> statement-breakpoint
CREATE INDEX "bookings_check_at_index" ON "bookings" USING btree ("check_at") WHERE check_at is not null;--> statement-breakpoint
CREATE INDEX "money_entries_operator_id_at_index" ON "money_entries" USING btree ("operator_id","at");--> statement-breakpoint
CREATE UNIQUE INDEX "money_entries_booking_id_event_id_index" ON "money_entries" USING btree ("booking_id","event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_booking_id_attempt_index" ON "refunds" USING btree ("booking_id","attempt");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_never_twice" ON "refunds" USING btree ("booking_id") WHERE status <> 'failed';--> statement-breakpoint
CREATE INDEX "refunds_status_index" ON "refunds" USING btree ("status");--> statement-breakpoint
CREATE INDEX "clips_revision_index" ON "clips" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "episodes_revision_index" ON "episodes" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "regions_revision_index" ON "regions" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "wineries_region_id_index" ON "wineries" USING btree ("region_id");--> statement-breakpoint
CREATE INDEX "wineries_revision_index" ON "wineries" USING btree ("revision");--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_one_a_day" ON "check_ins" USING btree ("user_id","winery_id","day");--> statement-breakpoint
CREATE INDEX "check_ins_shared" ON "check_ins" USING btree ("winery_id") WHERE not private;--> statement-breakpoint
CREATE INDEX "concierge_messages_request_id_sequence_index" ON "concierge_messages" USING btree ("request_id","sequence");--> statement-breakpoint
CREATE INDEX "concierge_requests_user_id_created_at_index" ON "concierge_requests" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "concierge_queue" ON "concierge_requests" USING btree ((not priority),"date","created_at","id") WHERE "concierge_requests"."status" in ('submitted', 'inProgress');--> statement-breakpoint
CREATE INDEX "concierge_requests_updated_at_id_index" ON "concierge_requests" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "concierge_requests_agent_id_index" ON "concierge_requests" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "catalogue_edits_record_id_at_index" ON "catalogue_edits" USING btree ("record_id","at");--> statement-breakpoint
CREATE INDEX "catalogue_edits_at_id_index" ON "catalogue_edits" USING btree ("at","id") WHERE via <> 'content';--> statement-breakpoint
CREATE INDEX "catalogue_edits_editor_id_index" ON "catalogue_edits" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "cheers_user_id_index" ON "cheers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feed_items_actor_id_created_at_id_index" ON "feed_items" USING btree ("actor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_user_b_index" ON "friendships" USING btree ("user_b");--> statement-breakpoint
CREATE INDEX "journal_entries_user_id_created_at_id_index" ON "journal_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "journal_entries_user_id_winery_id_index" ON "journal_entries" USING btree ("user_id","winery_id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "journal_entries_photo_key_index" ON "journal_entries" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "journal_entries_deleted_at_index" ON "journal_entries" USING btree ("deleted_at");--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_sweep_at_index" ON "photos" USING btree ("sweep_at");--> statement-breakpoint
CREATE UNIQUE INDEX "standings_by_user" ON "standings" USING btree ("user_id","region_id","period");--> statement-breakpoint
CREATE INDEX "standings_by_score" ON "standings" USING btree ("region_id","period","score","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "departures_guided_tour_id_starts_at_index" ON "departures" USING btree ("guided_tour_id","starts_at");--> statement-breakpoint
CREATE INDEX "guided_tours_operator_id_index" ON "guided_tours" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "operators_region_id_index" ON "operators" USING btree ("region_id");--> statement-breakpoint
CREATE INDEX "notices_due_at_index" ON "notices" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "notices_user_id_index" ON "notices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "problem_reports_created_at_id_index" ON "problem_reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "problem_reports_open" ON "problem_reports" USING btree ("created_at","id") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "problem_reports_user_id_created_at_index" ON "problem_reports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "tours_user_id_updated_at_id_index" ON "tours" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "tours_one_active" ON "tours" USING btree ("user_id") WHERE status = 'active';