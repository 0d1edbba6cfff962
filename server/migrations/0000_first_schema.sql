CREATE TABLE "invites" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"nonce" text NOT NULL,
	"provider_verifier" text NOT NULL,
	"app_challenge" text NOT NULL,
	"app_state" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"auth_id" text NOT NULL,
	"app_challenge" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"auth_id" text NOT NULL,
	"role" text,
	"company_id" uuid,
	"recruiter_name" text DEFAULT '' NOT NULL,
	"joined_company_at" timestamp(3) with time zone,
	"qr_code" text,
	"notifications" jsonb DEFAULT '{"scouts":true,"messages":true,"favorites":true,"events":true}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deletion_requested_at" timestamp(3) with time zone,
	CONSTRAINT "users_auth_id_unique" UNIQUE("auth_id"),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('seeker', 'recruiter', 'operator')),
	CONSTRAINT "users_company" CHECK ("users"."company_id" is null or "users"."role" is not distinct from 'recruiter')
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"industry" text NOT NULL,
	"area" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"culture" text DEFAULT '' NOT NULL,
	"website" text DEFAULT '' NOT NULL,
	"work_email" text DEFAULT '' NOT NULL,
	"logo_id" uuid,
	"verified" boolean DEFAULT false NOT NULL,
	"listed" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "companies_logo_id_unique" UNIQUE("logo_id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"event_id" uuid NOT NULL,
	"seeker_id" uuid,
	"ticket_code" text NOT NULL,
	"status" text NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "bookings_status" CHECK ("bookings"."status" in ('booked', 'cancelled', 'attended'))
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"mode" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"place" text,
	"online_url" text,
	"capacity" integer NOT NULL,
	"booked_count" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"was_published" boolean DEFAULT false NOT NULL,
	CONSTRAINT "events_status" CHECK ("events"."status" in ('draft', 'published', 'cancelled', 'ended')),
	CONSTRAINT "events_seats" CHECK ("events"."booked_count" between 0 and "events"."capacity"),
	CONSTRAINT "events_times" CHECK ("events"."ends_at" > "events"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"company_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"recruiter_id" uuid,
	"ordinal" bigserial NOT NULL,
	"seen" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "favorites_company_id_seeker_id_pk" PRIMARY KEY("company_id","seeker_id")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"full_name" text DEFAULT '' NOT NULL,
	"email" text DEFAULT '' NOT NULL,
	"phone" text
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"url" text,
	"target" text,
	"target_id" uuid,
	"subject" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"pushed_at" timestamp(3) with time zone NOT NULL,
	"push_due" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"seeker_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"ordinal" bigserial NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "blocks_seeker_id_company_id_pk" PRIMARY KEY("seeker_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "disclosures" (
	"seeker_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"ordinal" bigserial NOT NULL,
	"revealed_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "disclosures_seeker_id_company_id_pk" PRIMARY KEY("seeker_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"ordinal" bigserial NOT NULL,
	"public_code" text NOT NULL,
	"photo_id" uuid,
	"grad_year" integer,
	"school_or_employer" text DEFAULT '' NOT NULL,
	"job_types" text[] DEFAULT '{}' NOT NULL,
	"areas" text[] DEFAULT '{}' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"skill_keys" text[] DEFAULT '{}' NOT NULL,
	"intro" text DEFAULT '' NOT NULL,
	"visible" boolean DEFAULT false NOT NULL,
	"deletion_requested" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "profiles_public_code_unique" UNIQUE("public_code"),
	CONSTRAINT "profiles_photo_id_unique" UNIQUE("photo_id"),
	CONSTRAINT "profiles_hidden_on_deletion" CHECK (not ("profiles"."visible" and "profiles"."deletion_requested"))
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"seeker_id" uuid PRIMARY KEY NOT NULL,
	"ordinal" bigint NOT NULL,
	"tags" text[] NOT NULL,
	CONSTRAINT "search_entries_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
CREATE TABLE "qr_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"ordinal" bigserial NOT NULL,
	"source" text NOT NULL,
	"url" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "qr_codes_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target" text NOT NULL,
	"company_id" uuid,
	"seeker_id" uuid,
	"message_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	CONSTRAINT "reports_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"client_id" text,
	"sender" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "messages_sender" CHECK ("messages"."sender" in ('seeker', 'company'))
);
--> statement-breakpoint
CREATE TABLE "scouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"company_id" uuid NOT NULL,
	"seeker_id" uuid,
	"recruiter_id" uuid,
	"position" text NOT NULL,
	"message" text NOT NULL,
	"status" text DEFAULT 'sent' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"responded_at" timestamp(3) with time zone,
	"expiry_warned" boolean DEFAULT false NOT NULL,
	"conversation_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"seeker_read_seq" integer DEFAULT 0 NOT NULL,
	"company_read_seq" integer DEFAULT 0 NOT NULL,
	"seeker_unread" integer DEFAULT 0 NOT NULL,
	"company_unread" integer DEFAULT 0 NOT NULL,
	"seeker_notified" boolean DEFAULT false NOT NULL,
	"company_notified" boolean DEFAULT false NOT NULL,
	CONSTRAINT "scouts_conversation_id_unique" UNIQUE("conversation_id"),
	CONSTRAINT "scouts_status" CHECK ("scouts"."status" in ('sent', 'read', 'accepted', 'declined', 'expired', 'withdrawn')),
	CONSTRAINT "scouts_read_seq" CHECK (greatest("scouts"."seeker_read_seq", "scouts"."company_read_seq") <= "scouts"."last_seq")
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_qr_code_qr_codes_code_fk" FOREIGN KEY ("qr_code") REFERENCES "public"."qr_codes"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_logo_id_images_id_fk" FOREIGN KEY ("logo_id") REFERENCES "public"."images"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_recruiter_id_users_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_messages" ADD CONSTRAINT "inbox_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disclosures" ADD CONSTRAINT "disclosures_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disclosures" ADD CONSTRAINT "disclosures_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_photo_id_images_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."images"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_scouts_conversation_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."scouts"("conversation_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scouts" ADD CONSTRAINT "scouts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scouts" ADD CONSTRAINT "scouts_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scouts" ADD CONSTRAINT "scouts_recruiter_id_users_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id") WHERE "users"."company_id" is not null;--> statement-breakpoint
CREATE INDEX "users_qr_code_index" ON "users" USING btree ("qr_code") WHERE "users"."qr_code" is not null;--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "companies_name_key_ordinal_index" ON "companies" USING btree ("name_key","ordinal");--> statement-breakpoint
CREATE INDEX "companies_verified_ordinal_index" ON "companies" USING btree ("verified","ordinal");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_per_event" ON "bookings" USING btree ("seeker_id","event_id");--> statement-breakpoint
CREATE INDEX "bookings_event_id_ordinal_index" ON "bookings" USING btree ("event_id","ordinal");--> statement-breakpoint
CREATE INDEX "events_starts_at_id_index" ON "events" USING btree ("starts_at","id") WHERE "events"."status" in ('published');--> statement-breakpoint
CREATE INDEX "events_company_id_starts_at_id_index" ON "events" USING btree ("company_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "favorites_company_id_ordinal_index" ON "favorites" USING btree ("company_id","ordinal");--> statement-breakpoint
CREATE INDEX "favorites_seeker_id_ordinal_index" ON "favorites" USING btree ("seeker_id","ordinal");--> statement-breakpoint
CREATE INDEX "favorites_seeker_id_index" ON "favorites" USING btree ("seeker_id") WHERE not "favorites"."seen";--> statement-breakpoint
CREATE INDEX "favorites_recruiter_id_index" ON "favorites" USING btree ("recruiter_id");--> statement-breakpoint
CREATE INDEX "inbox_messages_user_id_ordinal_index" ON "inbox_messages" USING btree ("user_id","ordinal");--> statement-breakpoint
CREATE INDEX "inbox_messages_user_id_index" ON "inbox_messages" USING btree ("user_id") WHERE not "inbox_messages"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "inbox_one_per_subject" ON "inbox_messages" USING btree ("user_id","subject");--> statement-breakpoint
CREATE INDEX "search_entries_tags_index" ON "search_entries" USING gin ("tags");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_seeker_id_index" ON "reports" USING btree ("seeker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_seq" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id" ON "messages" USING btree ("conversation_id","sender","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "scouts_one_open" ON "scouts" USING btree ("company_id","seeker_id") WHERE "scouts"."status" in ('sent', 'read');--> statement-breakpoint
CREATE INDEX "scouts_company_id_ordinal_index" ON "scouts" USING btree ("company_id","ordinal");--> statement-breakpoint
CREATE INDEX "scouts_company_id_created_at_index" ON "scouts" USING btree ("company_id","created_at");--> statement-breakpoint
CREATE INDEX "scouts_seeker_id_company_id_created_at_index" ON "scouts" USING btree ("seeker_id","company_id","created_at");--> statement-breakpoint
CREATE INDEX "scouts_recruiter_id_index" ON "scouts" USING btree ("recruiter_id");--> statement-breakpoint
CREATE INDEX "scouts_expires_at_index" ON "scouts" USING btree ("expires_at") WHERE "scouts"."status" in ('sent', 'read');