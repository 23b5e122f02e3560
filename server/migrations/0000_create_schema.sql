CREATE SEQUENCE "public"."watchlist_revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"enabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notification_prefs_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"locale" text DEFAULT 'pt' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"streaming_service_ids" text[] DEFAULT '{}' NOT NULL,
	"limit_alerts_to_own_services" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"title_id" text NOT NULL,
	"person_id" integer NOT NULL,
	"role" text NOT NULL,
	"character" text,
	"billing_order" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "credits_title_id_role_person_id_pk" PRIMARY KEY("title_id","role","person_id")
);
--> statement-breakpoint
CREATE TABLE "franchises" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"backdrop_path" text,
	"fetched_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"title_id" text NOT NULL,
	"type" text NOT NULL,
	"streaming_service_id" text NOT NULL,
	CONSTRAINT "offers_title_id_type_streaming_service_id_pk" PRIMARY KEY("title_id","type","streaming_service_id")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"gender" text DEFAULT 'unknown' NOT NULL,
	"profile_path" text,
	"popularity" real DEFAULT 0 NOT NULL,
	"biography" jsonb,
	"birthday" date,
	"deathday" date,
	"birthplace" text,
	"details_fetched_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"title_id" text NOT NULL,
	"season_number" integer NOT NULL,
	"air_date" date,
	"episode_count" integer NOT NULL,
	"episodes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "seasons_title_id_season_number_pk" PRIMARY KEY("title_id","season_number")
);
--> statement-breakpoint
CREATE TABLE "streaming_services" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"logo_path" text,
	"display_priority" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "title_details" (
	"title_id" text PRIMARY KEY NOT NULL,
	"synopsis" jsonb,
	"alternative_names" text[] DEFAULT '{}' NOT NULL,
	"age_rating" text,
	"videos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"gallery_paths" text[] DEFAULT '{}' NOT NULL,
	"budget" bigint,
	"revenue" bigint
);
--> statement-breakpoint
CREATE TABLE "title_facts" (
	"title_id" text PRIMARY KEY NOT NULL,
	"awards" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"source_materials" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"filming_locations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"narrative_locations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" text PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"is_drama" boolean DEFAULT false NOT NULL,
	"name" jsonb NOT NULL,
	"original_name" text NOT NULL,
	"original_language" text NOT NULL,
	"year" integer,
	"release_date" date,
	"release_date_br" date,
	"genre_ids" integer[] DEFAULT '{}' NOT NULL,
	"country_codes" text[] DEFAULT '{}' NOT NULL,
	"runtime_minutes" integer,
	"season_count" integer,
	"poster_path" text,
	"backdrop_path" text,
	"popularity" real DEFAULT 0 NOT NULL,
	"vote_count" integer DEFAULT 0 NOT NULL,
	"franchise_id" integer,
	"imdb_id" text,
	"fetched_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "trending_titles" (
	"position" integer PRIMARY KEY NOT NULL,
	"title_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_import_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"title_limit" integer NOT NULL,
	"changes_start_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facet_counts" (
	"facet" text NOT NULL,
	"value" text NOT NULL,
	"title_count" integer NOT NULL,
	CONSTRAINT "facet_counts_facet_value_pk" PRIMARY KEY("facet","value")
);
--> statement-breakpoint
CREATE TABLE "ranked_franchises" (
	"position" integer PRIMARY KEY NOT NULL,
	"franchise_id" integer NOT NULL,
	"title_count" integer NOT NULL,
	"start_year" integer,
	"end_year" integer,
	"backdrop_path" text
);
--> statement-breakpoint
CREATE TABLE "recommendation_candidates" (
	"genre_id" integer NOT NULL,
	"type" text NOT NULL,
	"original_language" text NOT NULL,
	"title_id" text NOT NULL,
	"genre_ids" integer[] NOT NULL,
	"vote_count" integer NOT NULL,
	CONSTRAINT "recommendation_candidates_pk" PRIMARY KEY("type","original_language","genre_id","title_id")
);
--> statement-breakpoint
CREATE TABLE "editor_trivia" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "editor_trivia_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"title_id" text NOT NULL,
	"text_pt" text NOT NULL,
	"text_en" text NOT NULL,
	"text_es" text NOT NULL,
	CONSTRAINT "editor_trivia_title_id_format" CHECK ("editor_trivia"."title_id" ~ '^(movie|series):[0-9]+$')
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"summary" text,
	"body" text NOT NULL,
	"title_ids" text[] DEFAULT '{}' NOT NULL,
	"published_at" timestamp with time zone,
	CONSTRAINT "stories_id_is_url_safe" CHECK ("stories"."id" ~ '^[A-Za-z0-9_-]{1,120}$')
);
--> statement-breakpoint
CREATE TABLE "interactions" (
	"user_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"favorite" boolean DEFAULT false NOT NULL,
	"favorite_updated_at" timestamp with time zone,
	"watched" boolean DEFAULT false NOT NULL,
	"watched_updated_at" timestamp with time zone,
	CONSTRAINT "interactions_user_id_title_id_pk" PRIMARY KEY("user_id","title_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"user_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"stars" integer,
	"review" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ratings_user_id_title_id_pk" PRIMARY KEY("user_id","title_id")
);
--> statement-breakpoint
CREATE TABLE "received_edits" (
	"user_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"client_updated_at" timestamp with time zone NOT NULL,
	"token_hash" text NOT NULL,
	"clock_offset_ms" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "received_edits_pk" PRIMARY KEY("user_id","title_id","client_updated_at","clock_offset_ms")
);
--> statement-breakpoint
CREATE TABLE "resume_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_title_id" text,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "title_rating_aggregates" (
	"title_id" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"sum" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_quizzes" (
	"date" date PRIMARY KEY NOT NULL,
	"question_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"scope" jsonb,
	"status" text DEFAULT 'active' NOT NULL,
	"offline" boolean DEFAULT false NOT NULL,
	"date" date NOT NULL,
	"question_ids" text[] NOT NULL,
	"answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"question_served_at" timestamp with time zone,
	"correct_count" integer DEFAULT 0 NOT NULL,
	"score" integer DEFAULT 0 NOT NULL,
	"xp_gained" integer DEFAULT 0 NOT NULL,
	"final_xp" integer,
	"unlocked_trophy_ids" text[] DEFAULT '{}' NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"finished_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"heading" text NOT NULL,
	"body" text NOT NULL,
	"title_id" text,
	"created_at" timestamp with time zone NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_deliveries" (
	"user_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"notification_id" bigint NOT NULL,
	CONSTRAINT "pending_deliveries_user_id_push_token_notification_id_pk" PRIMARY KEY("user_id","push_token","notification_id")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"user_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"token_hash" text NOT NULL,
	CONSTRAINT "push_devices_user_id_push_token_pk" PRIMARY KEY("user_id","push_token"),
	CONSTRAINT "push_devices_session" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "progress" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"xp" integer DEFAULT 0 NOT NULL,
	"streak_days" integer DEFAULT 0 NOT NULL,
	"last_streak_date" date,
	"longest_streak" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streak_dates" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "streak_dates_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "title_xp_awards" (
	"user_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"action" text NOT NULL,
	"awarded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "title_xp_awards_user_id_title_id_action_pk" PRIMARY KEY("user_id","title_id","action")
);
--> statement-breakpoint
CREATE TABLE "answered_questions" (
	"user_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	CONSTRAINT "answered_questions_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "famous_lines" (
	"title_id" text NOT NULL,
	"line_number" smallint NOT NULL,
	"pt" text NOT NULL,
	"en" text NOT NULL,
	"es" text NOT NULL,
	CONSTRAINT "famous_lines_title_id_line_number_pk" PRIMARY KEY("title_id","line_number")
);
--> statement-breakpoint
CREATE TABLE "practice_packs" (
	"version" integer PRIMARY KEY NOT NULL,
	"published_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_pools" (
	"key" text PRIMARY KEY NOT NULL,
	"title_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_reports" (
	"user_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "question_reports_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" text PRIMARY KEY NOT NULL,
	"template" text NOT NULL,
	"kind" text NOT NULL,
	"title_id" text NOT NULL,
	"clue" jsonb,
	"options" jsonb NOT NULL,
	"correct_index" smallint NOT NULL,
	"difficulty" smallint NOT NULL,
	"genre_ids" integer[] NOT NULL,
	"decade" smallint NOT NULL,
	"weighted_vote_count" integer NOT NULL,
	"is_in_practice_pack" boolean DEFAULT false NOT NULL,
	"is_obsolete" boolean DEFAULT false NOT NULL,
	"retired_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "ranking_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ranking_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"period" text NOT NULL,
	"user_id" uuid,
	"points" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranking_histogram" (
	"period" text NOT NULL,
	"bucket_size" integer NOT NULL,
	"points" integer NOT NULL,
	"user_count" integer NOT NULL,
	CONSTRAINT "ranking_histogram_period_bucket_size_points_pk" PRIMARY KEY("period","bucket_size","points")
);
--> statement-breakpoint
CREATE TABLE "browse_entries" (
	"id" text PRIMARY KEY NOT NULL,
	"filter_tokens" text[] NOT NULL,
	"fame_key" text COLLATE "C" NOT NULL,
	"newest_key" text COLLATE "C" NOT NULL,
	"oldest_key" text COLLATE "C" NOT NULL,
	"pt_name_key" text COLLATE "C" NOT NULL,
	"en_name_key" text COLLATE "C" NOT NULL,
	"es_name_key" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "person_documents" (
	"id" integer PRIMARY KEY NOT NULL,
	"fame" integer NOT NULL,
	"tier" smallint NOT NULL,
	"names" text NOT NULL,
	"tokens" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "title_documents" (
	"id" text PRIMARY KEY NOT NULL,
	"fame" integer NOT NULL,
	"tier" smallint NOT NULL,
	"names" text NOT NULL,
	"tokens" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "awarded_periods" (
	"period" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trophy_counters" (
	"user_id" uuid NOT NULL,
	"counter_id" text NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "trophy_counters_user_id_counter_id_pk" PRIMARY KEY("user_id","counter_id")
);
--> statement-breakpoint
CREATE TABLE "trophy_event_keys" (
	"user_id" uuid NOT NULL,
	"event_key" text NOT NULL,
	CONSTRAINT "trophy_event_keys_user_id_event_key_pk" PRIMARY KEY("user_id","event_key")
);
--> statement-breakpoint
CREATE TABLE "user_trophies" (
	"user_id" uuid NOT NULL,
	"trophy_id" text NOT NULL,
	"unlocked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "user_trophies_user_id_trophy_id_pk" PRIMARY KEY("user_id","trophy_id")
);
--> statement-breakpoint
CREATE TABLE "watchlist_items" (
	"user_id" uuid NOT NULL,
	"title_id" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	"state" text DEFAULT 'waiting' NOT NULL,
	"providers_flatrate" text[] DEFAULT '{}' NOT NULL,
	"has_rent_or_buy" boolean DEFAULT false NOT NULL,
	"available_since" date,
	"release_date_br" date,
	"last_checked_at" timestamp with time zone NOT NULL,
	"notified_provider_ids" text[] DEFAULT '{}' NOT NULL,
	"release_alerts_sent" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "watchlist_items_user_id_title_id_pk" PRIMARY KEY("user_id","title_id")
);
--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_streaming_service_id_streaming_services_id_fk" FOREIGN KEY ("streaming_service_id") REFERENCES "public"."streaming_services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "title_details" ADD CONSTRAINT "title_details_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "title_facts" ADD CONSTRAINT "title_facts_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trending_titles" ADD CONSTRAINT "trending_titles_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interactions" ADD CONSTRAINT "interactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interactions" ADD CONSTRAINT "interactions_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "received_edits" ADD CONSTRAINT "received_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resume_states" ADD CONSTRAINT "resume_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resume_states" ADD CONSTRAINT "resume_states_last_title_id_titles_id_fk" FOREIGN KEY ("last_title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "title_rating_aggregates" ADD CONSTRAINT "title_rating_aggregates_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_device" FOREIGN KEY ("user_id","push_token") REFERENCES "public"."push_devices"("user_id","push_token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_token_hash_sessions_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streak_dates" ADD CONSTRAINT "streak_dates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "title_xp_awards" ADD CONSTRAINT "title_xp_awards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answered_questions" ADD CONSTRAINT "answered_questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_reports" ADD CONSTRAINT "question_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_reports" ADD CONSTRAINT "question_reports_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ranking_entries" ADD CONSTRAINT "ranking_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trophy_counters" ADD CONSTRAINT "trophy_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trophy_event_keys" ADD CONSTRAINT "trophy_event_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_trophies" ADD CONSTRAINT "user_trophies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watchlist_items" ADD CONSTRAINT "watchlist_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watchlist_items" ADD CONSTRAINT "watchlist_items_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "credits_person" ON "credits" USING btree ("person_id","role");--> statement-breakpoint
CREATE INDEX "offers_subscription_service" ON "offers" USING btree ("streaming_service_id","title_id") WHERE type = 'subscription';--> statement-breakpoint
CREATE INDEX "people_birthday" ON "people" USING btree ((extract(month FROM birthday) * 100 + extract(day FROM birthday)),"popularity" DESC NULLS LAST) WHERE birthday IS NOT NULL AND deathday IS NULL;--> statement-breakpoint
CREATE INDEX "titles_franchise" ON "titles" USING btree ("franchise_id");--> statement-breakpoint
CREATE INDEX "titles_popularity" ON "titles" USING btree ("popularity" DESC NULLS LAST,"id") WHERE deleted_at IS NULL;--> statement-breakpoint
CREATE INDEX "titles_imdb" ON "titles" USING btree ("imdb_id");--> statement-breakpoint
CREATE INDEX "titles_release_date_br" ON "titles" USING btree ("release_date_br");--> statement-breakpoint
CREATE INDEX "titles_fetched_at" ON "titles" USING btree ("fetched_at");--> statement-breakpoint
CREATE INDEX "editor_trivia_title" ON "editor_trivia" USING btree ("title_id");--> statement-breakpoint
CREATE INDEX "stories_published_at" ON "stories" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "interactions_favorites" ON "interactions" USING btree ("user_id","favorite_updated_at","title_id") WHERE favorite;--> statement-breakpoint
CREATE INDEX "interactions_watched" ON "interactions" USING btree ("user_id","watched_updated_at","title_id") WHERE watched;--> statement-breakpoint
CREATE INDEX "ratings_updated_at" ON "ratings" USING btree ("user_id","updated_at","title_id");--> statement-breakpoint
CREATE INDEX "matches_user_date" ON "matches" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "matches_active" ON "matches" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "matches_daily_attempt" ON "matches" USING btree ("user_id","date") WHERE mode = 'daily';--> statement-breakpoint
CREATE INDEX "notifications_user" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "pending_deliveries_notification" ON "pending_deliveries" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "questions_title" ON "questions" USING btree ("title_id","kind","is_obsolete","retired_at");--> statement-breakpoint
CREATE INDEX "questions_practice_pack" ON "questions" USING btree ("id") WHERE "questions"."is_in_practice_pack";--> statement-breakpoint
CREATE UNIQUE INDEX "ranking_entries_user" ON "ranking_entries" USING btree ("user_id","period");--> statement-breakpoint
CREATE INDEX "ranking_entries_order" ON "ranking_entries" USING btree ("period","points","id");--> statement-breakpoint
CREATE INDEX "browse_entries_filters" ON "browse_entries" USING gin ("filter_tokens") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "browse_entries_fame" ON "browse_entries" USING btree ("fame_key");--> statement-breakpoint
CREATE INDEX "browse_entries_newest" ON "browse_entries" USING btree ("newest_key");--> statement-breakpoint
CREATE INDEX "browse_entries_oldest" ON "browse_entries" USING btree ("oldest_key");--> statement-breakpoint
CREATE INDEX "browse_entries_pt_name" ON "browse_entries" USING btree ("pt_name_key");--> statement-breakpoint
CREATE INDEX "browse_entries_en_name" ON "browse_entries" USING btree ("en_name_key");--> statement-breakpoint
CREATE INDEX "browse_entries_es_name" ON "browse_entries" USING btree ("es_name_key");--> statement-breakpoint
CREATE INDEX "person_documents_tier_0" ON "person_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "person_documents"."tier" = 0;--> statement-breakpoint
CREATE INDEX "person_documents_tier_1" ON "person_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "person_documents"."tier" = 1;--> statement-breakpoint
CREATE INDEX "person_documents_tier_2" ON "person_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "person_documents"."tier" = 2;--> statement-breakpoint
CREATE INDEX "person_documents_tier_3" ON "person_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "person_documents"."tier" = 3;--> statement-breakpoint
CREATE INDEX "title_documents_tier_0" ON "title_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "title_documents"."tier" = 0;--> statement-breakpoint
CREATE INDEX "title_documents_tier_1" ON "title_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "title_documents"."tier" = 1;--> statement-breakpoint
CREATE INDEX "title_documents_tier_2" ON "title_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "title_documents"."tier" = 2;--> statement-breakpoint
CREATE INDEX "title_documents_tier_3" ON "title_documents" USING gin ("tokens") WITH (fastupdate=off) WHERE "title_documents"."tier" = 3;--> statement-breakpoint
CREATE INDEX "user_trophies_latest" ON "user_trophies" USING btree ("user_id","unlocked_at","trophy_id");--> statement-breakpoint
CREATE INDEX "watchlist_items_revision" ON "watchlist_items" USING btree ("user_id","revision");