CREATE TABLE "candidates" (
	"scout_id" uuid PRIMARY KEY NOT NULL,
	"stage" text DEFAULT 'talking' NOT NULL,
	"owner_id" uuid,
	"interviewed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "candidates_stage" CHECK ("candidates"."stage" in ('talking', 'interviewing', 'offer', 'hired', 'notHired'))
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"scout_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"status" text DEFAULT 'proposed' NOT NULL,
	"slots" jsonb NOT NULL,
	"starts_at" timestamp(3) with time zone,
	"current_until" timestamp(3) with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"place" text,
	"online_url" text,
	"cancelled_by" text,
	"remind_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "interviews_status" CHECK ("interviews"."status" in ('proposed', 'confirmed', 'cancelled')),
	CONSTRAINT "interviews_start" CHECK ("interviews"."status" <> 'confirmed' or "interviews"."starts_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "seeker_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"company_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"during_reveal" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_scout_id_scouts_id_fk" FOREIGN KEY ("scout_id") REFERENCES "public"."scouts"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_scout_id_scouts_id_fk" FOREIGN KEY ("scout_id") REFERENCES "public"."scouts"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "seeker_notes" ADD CONSTRAINT "seeker_notes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "seeker_notes" ADD CONSTRAINT "seeker_notes_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "seeker_notes" ADD CONSTRAINT "seeker_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "candidates_owner_id_index" ON "candidates" USING btree ("owner_id");
--> statement-breakpoint
CREATE INDEX "interviews_scout_id_ordinal_index" ON "interviews" USING btree ("scout_id","ordinal");
--> statement-breakpoint
CREATE INDEX "interviews_company_id_current_until_index" ON "interviews" USING btree ("company_id","current_until");
--> statement-breakpoint
CREATE INDEX "interviews_seeker_id_current_until_index" ON "interviews" USING btree ("seeker_id","current_until");
--> statement-breakpoint
CREATE INDEX "interviews_remind_at_index" ON "interviews" USING btree ("remind_at") WHERE "interviews"."remind_at" is not null;
--> statement-breakpoint
CREATE INDEX "seeker_notes_seeker_id_company_id_ordinal_index" ON "seeker_notes" USING btree ("seeker_id","company_id","ordinal");
--> statement-breakpoint
CREATE INDEX "seeker_notes_author_id_index" ON "seeker_notes" USING btree ("author_id");
--> statement-breakpoint
-- A sender who has left the company, or is leaving, owns nothing.
INSERT INTO "candidates" ("scout_id", "owner_id")
SELECT "scouts"."id", "users"."id" FROM "scouts"
LEFT JOIN "users" ON "users"."id" = "scouts"."recruiter_id" AND "users"."company_id" = "scouts"."company_id" AND "users"."deletion_requested_at" IS NULL
WHERE "scouts"."status" = 'accepted';
